export const about = {
  title: 'About Kapsel',
  tagline: 'Your wallet for bottle-deposit coupons',
  version: 'Version {{version}}',
  privacy: {
    title: 'Privacy',
    storage: {
      title: 'Only on this phone',
      description:
        'No account, cloud, ads or analytics. Uninstalling deletes your coupons, so export a backup before you change phones.',
    },
    camera: {
      title: 'Camera and photos',
      description: 'Codes and photos are read on the phone and are never uploaded.',
    },
    map: {
      title: 'Map',
      description:
        'To find return machines, Kapsel sends coordinates rounded to about 100 m to overpass-api.de, which also sees your IP address. This is the app’s only connection.',
    },
    sharing: {
      title: 'Sharing',
      description:
        'A coupon card, report or backup leaves the phone only when you send it. Anyone who has a coupon’s code can spend it.',
    },
  },
  credits: {
    title: 'Sources and licences',
    openStreetMap:
      '© OpenStreetMap contributors. Open Database License (ODbL), openstreetmap.org/copyright',
    naturalEarth: 'Base map. Public domain, naturalearthdata.com',
    geoNames: 'Town and city names. CC BY 4.0, geonames.org',
    notoSans: 'Map lettering. SIL Open Font License 1.1',
    materialIcons: 'Icons. Apache License 2.0',
  },
  disclaimer:
    'Kapsel isn’t affiliated with any store chain. Each store decides whether it accepts a code from a screen, so keep the paper coupon.',
};
