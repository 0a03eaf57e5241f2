export const capture = {
  enterManually: 'Fill in manually',
  camera: {
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    allow: 'Allow camera',
    denied: {
      title: 'Kapsel can’t use the camera',
      description: 'It needs the camera only to read your coupon. The picture stays on the phone.',
    },
    failed: {
      title: 'The camera didn’t start',
      description: 'Close other apps that use it and try again.',
    },
  },
  scan: {
    title: 'Scan coupon',
    instruction: 'Place the code in the frame',
    advice: 'Hold the phone about 20 cm from the coupon',
    unusableCode: 'This code can’t be saved',
  },
  duplicate: {
    title: 'You already have this coupon',
    open: 'Open coupon',
    scanAnother: 'Scan another',
    readAnother: 'Try another photo',
  },
  photo: {
    title: 'From a photo',
    heading: 'One photo, no typing',
    description: 'Lay the coupon flat in good light. We’ll read the store, amount, dates and code.',
    take: 'Take a photo',
    pick: 'Choose from gallery',
    privacy: 'The photo is read on this phone. Kapsel doesn’t send or keep it.',
    cameraTitle: 'Coupon photo',
    instruction: 'Fit the whole coupon in the frame',
    shutter: 'Take the photo',
    preview: 'Photo of the coupon',
    reading: 'Reading the coupon…',
    unreadable: 'Couldn’t read – fill in manually.',
    unreadableAdvice: 'Or try again with the coupon smoothed out, sharp and free of shadows.',
    unavailable: 'Couldn’t get the photo. Try again or choose another one.',
  },
};
