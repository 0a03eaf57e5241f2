import { AppText } from '@/components/ui/text/AppText';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <AppText role="heading" variant="sectionTitle" color="primary">
      {title}
    </AppText>
  );
}
