import { about } from '@/locales/en/about';
import { backup } from '@/locales/en/backup';
import { badges } from '@/locales/en/badges';
import { capture } from '@/locales/en/capture';
import { common } from '@/locales/en/common';
import { couponDetail } from '@/locales/en/couponDetail';
import { couponForm } from '@/locales/en/couponForm';
import { map } from '@/locales/en/map';
import { recovery } from '@/locales/en/recovery';
import { reminders } from '@/locales/en/reminders';
import { report } from '@/locales/en/report';
import { settings } from '@/locales/en/settings';
import { shareCard } from '@/locales/en/shareCard';
import { stats } from '@/locales/en/stats';
import { till } from '@/locales/en/till';
import { validation } from '@/locales/en/validation';
import { wallet } from '@/locales/en/wallet';

export const ENGLISH_TRANSLATIONS = {
  about,
  backup,
  badges,
  capture,
  common,
  couponDetail,
  couponForm,
  map,
  recovery,
  reminders,
  report,
  settings,
  shareCard,
  stats,
  till,
  validation,
  wallet,
};
