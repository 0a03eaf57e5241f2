import type { SeededRandom } from '@/dev/seededRandom';
import type { CalendarDate } from '@/types/calendar';
import { addCalendarDays } from '@/utils/calendarDate';

export const BENCHMARK_TODAY = '2027-01-09';
export const DEPOSIT_GROSZE = 50;
export const NON_DEPOSIT_GROSZE = 10;

const MAX_AGE_DAYS = 240;

/** The seeded values that a template prints. */
export interface VoucherValues {
  bottleCount: number;
  canCount: number;
  /** Only Lidl pays for these containers. */
  nonDepositCount: number;
  depositGrosze: number;
  issueDate: CalendarDate;
  /** `HH:mm:ss` */
  issueTime: string;
  serialDigits: string;
  address: string;
}

const ADDRESSES = [
  'ul. Długa 12, 00-238 Warszawa',
  'ul. Piłsudskiego 104, 50-014 Wrocław',
  'al. Pokoju 7, 31-548 Kraków',
  'ul. Łąkowa 29, 90-554 Łódź',
];

export function drawVoucherValues({ drawInteger, drawItem }: SeededRandom): VoucherValues {
  const bottleCount = drawInteger(1, drawItem([6, 20, 60]));
  const canCount = drawItem([0, drawInteger(1, 25)]);
  return {
    bottleCount,
    canCount,
    nonDepositCount: drawItem([0, drawInteger(1, 30)]),
    depositGrosze: (bottleCount + canCount) * DEPOSIT_GROSZE,
    issueDate: addCalendarDays(BENCHMARK_TODAY, -drawInteger(0, MAX_AGE_DAYS)),
    issueTime: [drawInteger(6, 21), drawInteger(0, 59), drawInteger(0, 59)]
      .map((part) => String(part).padStart(2, '0'))
      .join(':'),
    serialDigits: Array.from({ length: 25 }, () => drawInteger(0, 9)).join(''),
    address: drawItem(ADDRESSES),
  };
}
