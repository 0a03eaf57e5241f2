import type { BadgeState } from '@/domain/badges/badgeProgress';
import { BADGE_RULES } from '@/domain/badges/badgeRules';
import { getTranslator } from '@/locales/i18n';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';

/** The date of an unlocked badge, or the progress of a locked one. */
export function getBadgeCaption(badge: BadgeState, language: Language): string {
  const t = getTranslator(language);
  const { formatInstant, formatGrosze, formatGroszeWithUnit } = FORMATTERS[language];
  if (badge.unlockedAt !== null) return formatInstant(new Date(badge.unlockedAt), 'dayMonthYear');
  if (badge.blockedBy) return t(`badges.blockedBy.${badge.blockedBy}`);

  const { metric, target } = BADGE_RULES[badge.id];
  if (metric !== 'recoveredGrosze') return t('badges.progress', { value: badge.value, target });
  return t('badges.amountProgress', {
    value: formatGrosze(badge.value),
    target: formatGroszeWithUnit(target),
  });
}

/** The caption with the lock state in words. */
export function describeBadgeState(badge: BadgeState, language: Language): string {
  const textKey = badge.unlockedAt === null ? 'badges.locked' : 'badges.unlocked';
  return getTranslator(language)(textKey, { caption: getBadgeCaption(badge, language) });
}
