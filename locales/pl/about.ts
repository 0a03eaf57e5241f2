export const about = {
  title: 'O aplikacji',
  tagline: 'Portfel na bony kaucyjne',
  version: 'Wersja {{version}}',
  privacy: {
    title: 'Prywatność',
    storage: {
      title: 'Tylko w tym telefonie',
      description:
        'Bez konta, chmury, reklam i analityki. Odinstalowanie usuwa bony, więc przed zmianą telefonu wyeksportuj kopię.',
    },
    camera: {
      title: 'Aparat i zdjęcia',
      description: 'Kody i zdjęcia są odczytywane w telefonie. Nigdzie ich nie wysyłamy.',
    },
    map: {
      title: 'Mapa',
      description:
        'Aby znaleźć automaty, Kapsel wysyła współrzędne zaokrąglone do około 100\u00A0m do serwera overpass-api.de, który widzi też Twój adres IP. To jedyne połączenie aplikacji.',
    },
    sharing: {
      title: 'Udostępnianie',
      description:
        'Obraz bonu, raport i kopia opuszczają telefon tylko wtedy, gdy je wyślesz. Kto ma kod bonu, może go wykorzystać.',
    },
  },
  credits: {
    title: 'Źródła i licencje',
    openStreetMap:
      '© autorzy OpenStreetMap. Open Database License (ODbL), openstreetmap.org/copyright',
    naturalEarth: 'Podkład mapy. Domena publiczna, naturalearthdata.com',
    geoNames: 'Nazwy miejscowości. CC BY 4.0, geonames.org',
    notoSans: 'Napisy na mapie. SIL Open Font License 1.1',
    materialIcons: 'Ikony. Apache License 2.0',
  },
  disclaimer:
    'Kapsel nie jest powiązany z żadną siecią handlową. To sklep decyduje, czy przyjmie kod z ekranu, więc zachowaj papierowy bon.',
};
