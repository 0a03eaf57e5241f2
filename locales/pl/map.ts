export const map = {
  attribution: '© autorzy OpenStreetMap · Natural Earth · GeoNames',
  allowLocation: 'Użyj lokalizacji',
  showMyLocation: 'Pokaż moją lokalizację',
  searchCity: 'Szukaj w mieście',
  viewFailure: 'Nie udało się wyświetlić mapy. Lista nadal działa.',
  status: {
    pending: { title: 'Ustalamy lokalizację…', description: 'To potrwa kilka sekund.' },
    undetermined: {
      title: 'Znajdź automaty w pobliżu',
      description:
        'Do wyszukiwarki danych OpenStreetMap wyślemy tylko Twoją lokalizację, zaokrągloną do około 100\u00A0m. Bony zostają w telefonie.',
    },
    denied: {
      title: 'Brak dostępu do lokalizacji',
      description: 'Włącz go w ustawieniach telefonu, aby widzieć odległości, albo wybierz miasto.',
    },
    disabled: {
      title: 'Lokalizacja jest wyłączona',
      description: 'Włącz ją w telefonie i spróbuj ponownie albo wybierz miasto.',
    },
    unavailable: {
      title: 'Nie udało się ustalić lokalizacji',
      description: 'Sprawdź, czy tryb samolotowy jest wyłączony, albo wybierz miasto.',
    },
    loading: { title: 'Szukamy automatów…', description: 'Sprawdzamy okolicę w promieniu 5 km.' },
    empty: {
      title: 'Brak wyników w promieniu 5 km',
      description:
        'W OpenStreetMap nie ma tu automatów ani supermarketów. Sprawdź najbliższe większe miasto.',
    },
    unreachable: {
      title: 'Mapa wymaga połączenia.',
      description: 'Włącz Wi-Fi lub dane komórkowe. Twoje bony działają też bez internetu.',
    },
    refused: {
      title: 'Mapa wymaga połączenia.',
      description: 'Serwer wyszukiwarki jest zajęty. Spróbuj ponownie za pół minuty.',
    },
  },
  notice: {
    unreachable: 'Brak połączenia.',
    refused: 'Serwer jest zajęty.',
    outdated: 'Pokazujemy zapisane wyniki.',
    otherArea: 'Te wyniki są z innej okolicy.',
    noLocation: 'Nie znamy Twojej lokalizacji. Pokazujemy ostatnie wyniki.',
  },
  sheet: {
    nearbyTitle: 'W promieniu 5 km',
    savedTitle: 'Zapisane wyniki',
    fetchedToday: 'dane z dziś, {{time}}',
    fetchedOn: 'dane z {{date}}',
    refreshing: 'odświeżamy…',
    expand: 'Rozwiń listę',
    collapse: 'Zwiń listę',
  },
  filter: {
    all: 'Wszystkie ({{total}})',
    confirmed: 'Tylko automaty ({{total}})',
    empty:
      'Nikt nie oznaczył tu jeszcze automatu. Sklepy powyżej 200 m² muszą przyjmować zwroty, więc zajrzyj do supermarketu.',
  },
  row: {
    untitled: 'Punkt zwrotu',
    machine: 'Automat do zwrotu',
    store: 'Sklep – automat niepotwierdzony',
    open: 'Otwarte teraz',
    closed: 'Zamknięte',
    couponTotal: 'Twoje bony: {{amount}}',
    hint: 'Pokazuje to miejsce na mapie',
    navigate: 'Nawiguj: {{destination}}',
    navigationFailure: 'W telefonie nie ma aplikacji do nawigacji.',
  },
  cityPicker: {
    title: 'Wybierz miasto',
    label: 'Miejscowość',
    placeholder: 'np. Łódź',
    noMatch: 'Nie mamy takiej miejscowości. Sprawdź pisownię lub wpisz najbliższą większą.',
  },
};
