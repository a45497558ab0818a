export function ExtraImagesSheet(_props: {
  listingId: string;
  onPurchased: () => void;
  onClose: () => void;
}): null {
  return null;
}
