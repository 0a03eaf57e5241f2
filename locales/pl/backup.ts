export const backup = {
  export: {
    title: 'Eksportuj kopię zapasową',
    fileName: 'kapsel-kopia-{{date}}.json',
    errorTitle: 'Nie udało się utworzyć kopii',
    writeFailure: 'Nie można przygotować pliku. Zwolnij miejsce w telefonie i spróbuj ponownie.',
    invalidCoupon: 'Popraw bon {{store}} na {{amount}} i spróbuj ponownie. {{problem}}',
  },
  import: {
    title: 'Importuj kopię zapasową',
    exportedAt: 'Kopia z {{date}}',
    errorTitle: 'Nie można wczytać pliku',
    nothingChanged: 'Dane w telefonie pozostały bez zmian.',
    pickAnotherFile: 'Wybierz inny plik',
  },
  merge: {
    button: 'Połącz',
    description:
      'Po połączeniu dojdą brakujące bony, a\u00A0pozostałe zachowają nowszą wersję. Ustawienia się nie zmienią.',
  },
  replace: {
    button: 'Zastąp',
    description: 'Po zastąpieniu zostaną tylko bony, odznaki i ustawienia z kopii.',
    removed_one: 'Zniknie {{count}} bon, którego nie ma w kopii.',
    removed_few: 'Znikną {{count}} bony, których nie ma w kopii.',
    removed_many: 'Zniknie {{count}} bonów, których nie ma w kopii.',
    removed_other: 'Zniknie {{count}} bonu, którego nie ma w kopii.',
    activeAmount: 'Stracisz {{amount}} do wykorzystania.',
    reverted_one: 'Przepadną nowsze zmiany w {{count}} bonie.',
    reverted_few: 'Przepadną nowsze zmiany w {{count}} bonach.',
    reverted_many: 'Przepadną nowsze zmiany w {{count}} bonach.',
    reverted_other: 'Przepadną nowsze zmiany w {{count}} bonu.',
  },
  result: {
    title: 'Kopia zaimportowana',
    added: 'Dodane bony',
    updated: 'Zaktualizowane',
    unchanged: 'Bez zmian',
    removed: 'Usunięte',
  },
  errors: {
    unreadable: 'Nie udało się otworzyć pliku. Zapisz kopię .json w telefonie i spróbuj ponownie.',
    empty: 'Plik jest pusty. Pobierz go ponownie albo wyeksportuj nową kopię.',
    notJson: 'Plik nie jest w formacie JSON albo jest niepełny lub uszkodzony.',
    notBackup: 'Ten plik JSON nie jest kopią zapasową Kapsla.',
    unknownVersion:
      'Ta kopia ma nieznaną wersję formatu. Zaktualizuj aplikację i spróbuj ponownie.',
    tooLarge: 'Plik jest za duży. Kopia może mieć najwyżej 20\u00A0MB.',
    tooManyCoupons: 'Bonów jest za dużo. Kopia mieści ich najwyżej 20\u00A0000.',
    invalidField: 'W kopii brakuje pola „{{field}}” albo ma ono błędną wartość.',
    invalidCoupon: 'Bon nr {{position}} w pliku zawiera błąd. {{problem}}',
  },
  problems: {
    inField: '{{problem}} (pole „{{field}}”).',
    malformed: 'Brakuje wartości albo jest ona błędna',
    repeatedId: 'Wcześniejszy bon ma ten sam identyfikator',
    notCoupon: 'Brakuje danych bonu.',
  },
};
