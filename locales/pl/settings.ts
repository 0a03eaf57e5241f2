export const settings = {
  reminders: {
    title: 'Przypomnienia',
    footnote: 'Przypominamy 7 dni, 2 dni i dzień przed końcem ważności.',
    time: 'Godzina',
    timeDialogTitle: 'Godzina przypomnień',
    enabled: 'Włączone',
    disabled: 'Wyłączone',
    enableFailure: 'Nie udało się otworzyć ustawień telefonu. Otwórz je i znajdź aplikację Kapsel.',
    notifications: {
      title: 'Powiadomienia',
      consequence: 'Bez nich nie przypomnimy, że bon traci ważność.',
      enable: 'Włącz powiadomienia',
    },
    exactAlarms: {
      title: 'Dokładne alarmy',
      consequence: 'Bez nich telefon może opóźniać przypomnienia.',
      enable: 'Zezwól na alarmy',
    },
  },
  rates: {
    title: 'Przeliczniki',
    restoreDefault: 'Przywróć domyślne {{value}} {{unit}}',
    depositPerContainerGrosze: {
      title: 'Kaucja za opakowanie',
      fieldLabel: 'Kaucja',
      hint: 'Dzielimy przez nią kwotę bonu, żeby policzyć oddane butelki i puszki.',
      error: 'Wpisz kwotę od 0,01 do 10,00 zł',
    },
    co2PerContainerGrams: {
      title: 'CO₂ na opakowanie',
      fieldLabel: 'Oszczędność CO₂',
      hint: 'Szacunek dla jednej oddanej butelki lub puszki. Używamy go w statystykach i raporcie.',
      error: 'Wpisz od 0 do 10 kg, najwyżej trzy cyfry po przecinku',
    },
  },
  data: {
    title: 'Twoje dane',
    footnote:
      'Bony są tylko w tym telefonie. Kopia zawiera ich kody, więc wysyłaj ją wyłącznie zaufanym osobom.',
    exportPdf: 'Raport PDF',
  },
  app: {
    title: 'Aplikacja',
    language: 'Język',
    languages: { system: 'Jak w telefonie', pl: 'Polski', en: 'English' },
    share: 'Poleć aplikację',
    shareMessage:
      'Bony kaucyjne trzymam w aplikacji Kapsel. Przypomina, zanim stracą ważność, i pokazuje kod przy kasie – bez konta i bez internetu.',
    shareFailure: 'Nie udało się otworzyć udostępniania. Spróbuj ponownie.',
  },
  deleteAll: {
    button: 'Usuń wszystkie dane',
    title: 'Usunąć wszystkie dane?',
    message:
      'Z telefonu znikną bony, historia, odznaki, ustawienia i przypomnienia. Tego nie da się cofnąć.',
    activeCoupons_one:
      'Masz {{count}} aktywny bon na {{amount}}. Aby go zachować, najpierw wyeksportuj kopię.',
    activeCoupons_few:
      'Masz {{count}} aktywne bony na {{amount}}. Aby je zachować, najpierw wyeksportuj kopię.',
    activeCoupons_many:
      'Masz {{count}} aktywnych bonów na {{amount}}. Aby je zachować, najpierw wyeksportuj kopię.',
    activeCoupons_other:
      'Masz {{count}} aktywnego bonu na {{amount}}. Aby go zachować, najpierw wyeksportuj kopię.',
    word: 'USUŃ',
    fieldLabel: 'Wpisz „{{word}}”, aby potwierdzić',
    confirm: 'Usuń wszystko',
    success: 'Usunięto wszystkie dane',
    filesRemain: 'Usunięto bony, ale zostały pliki tymczasowe. Usuń dane jeszcze raz.',
  },
};
