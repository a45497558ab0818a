import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

/** On a phone that has the app, the address of a share page opens the listing itself. */
export function SharedLinkScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/ad/[id]', params: { id } }} />;
}
