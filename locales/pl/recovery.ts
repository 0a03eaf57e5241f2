export const recovery = {
  title: 'Nie możemy odczytać bonów',
  description: 'Kapsel niczego nie usunął i nie zmieni danych bez Twojej decyzji.',
  retryFailure:
    'Próba nr {{attempt}} się nie udała. Uruchom telefon ponownie lub zaktualizuj aplikację.',
  optionsTitle: 'Jeśli to nie pomaga',
  overwriteWarning:
    'Nieczytelne dane znikną na zawsze, a mogą w nich być Twoje bony. Najpierw wyeksportuj surowe dane.',
  exportRaw: {
    title: 'Eksportuj surowe dane',
    description: 'Zachowaj to, co jest w pamięci. Być może uda się odczytać z pliku kody bonów.',
    fileName: 'kapsel-surowe-dane-{{date}}.json',
    failure: 'Nie udało się wyeksportować danych. Uruchom telefon ponownie i spróbuj jeszcze raz.',
  },
  restore: {
    description: 'Przywróć bony z wcześniej zapisanego pliku.',
    success_one: 'Przywrócono {{count}} bon',
    success_few: 'Przywrócono {{count}} bony',
    success_many: 'Przywrócono {{count}} bonów',
    success_other: 'Przywrócono {{count}} bonu',
  },
};
