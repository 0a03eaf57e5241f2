import { about } from '@/locales/pl/about';
import { backup } from '@/locales/pl/backup';
import { badges } from '@/locales/pl/badges';
import { capture } from '@/locales/pl/capture';
import { common } from '@/locales/pl/common';
import { couponDetail } from '@/locales/pl/couponDetail';
import { couponForm } from '@/locales/pl/couponForm';
import { map } from '@/locales/pl/map';
import { recovery } from '@/locales/pl/recovery';
import { reminders } from '@/locales/pl/reminders';
import { report } from '@/locales/pl/report';
import { settings } from '@/locales/pl/settings';
import { shareCard } from '@/locales/pl/shareCard';
import { stats } from '@/locales/pl/stats';
import { till } from '@/locales/pl/till';
import { validation } from '@/locales/pl/validation';
import { wallet } from '@/locales/pl/wallet';

export const POLISH_TRANSLATIONS = {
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
