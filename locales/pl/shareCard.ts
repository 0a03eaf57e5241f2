export const shareCard = {};
