export const capture = {
  enterManually: 'Wpisz ręcznie',
  camera: {
    torchOn: 'Włącz latarkę',
    torchOff: 'Wyłącz latarkę',
    allow: 'Zezwól na dostęp',
    denied: {
      title: 'Kapsel nie ma dostępu do aparatu',
      description: 'Aparat służy tylko do odczytania bonu. Obraz nie opuszcza telefonu.',
    },
    failed: {
      title: 'Aparat się nie uruchomił',
      description: 'Zamknij inne aplikacje, które z niego korzystają, i spróbuj ponownie.',
    },
  },
  scan: {
    title: 'Skanuj bon',
    instruction: 'Umieść kod w ramce',
    advice: 'Trzymaj telefon około 20 cm od bonu',
    unusableCode: 'Tego kodu nie da się zapisać',
  },
  duplicate: {
    title: 'Masz już ten bon',
    open: 'Otwórz bon',
    scanAnother: 'Skanuj inny',
    readAnother: 'Użyj innego zdjęcia',
  },
  photo: {
    title: 'Ze zdjęcia',
    heading: 'Jedno zdjęcie, bez wpisywania',
    description: 'Połóż bon płasko, w dobrym świetle. Odczytamy sklep, kwotę, daty i kod.',
    take: 'Zrób zdjęcie',
    pick: 'Wybierz z galerii',
    privacy: 'Odczyt odbywa się w telefonie. Kapsel nie wysyła ani nie przechowuje zdjęcia.',
    cameraTitle: 'Zdjęcie bonu',
    instruction: 'Umieść cały bon w ramce',
    shutter: 'Zrób zdjęcie',
    preview: 'Zdjęcie bonu',
    reading: 'Odczytujemy bon…',
    unreadable: 'Nie udało się odczytać – wpisz\u00A0dane ręcznie.',
    unreadableAdvice:
      'Możesz też spróbować jeszcze raz: wygładź bon i zrób ostre zdjęcie bez cieni.',
    unavailable: 'Nie udało się wczytać zdjęcia. Spróbuj ponownie lub wybierz inne.',
  },
};
