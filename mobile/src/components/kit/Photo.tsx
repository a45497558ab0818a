import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PhotoProps extends Omit<ImageProps, 'source' | 'style'> {
  uri: string;
  headers?: Record<string, string>;
  /** Omit it where text beside the photo already names it. */
  label?: string;
}

/** Fills its parent, which sets the size and clips the corners. */
export function Photo({ uri, headers, label = '', ...props }: PhotoProps): ReactElement {
  return (
    <Image
      source={{ uri, headers }}
      recyclingKey={uri}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
