export function RateSellerPrompt(_props: { conversationId: string }): null {
  return null;
}
