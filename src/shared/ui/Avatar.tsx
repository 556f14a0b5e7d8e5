import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { useImageUri, type Identity } from '../api';
import { fonts, initialsColors, radii } from '../theme';

const DEFAULT_SIZE_DP = 34;

interface InitialsProps {
  /** Selects the color. */
  id: string;
  name: string;
  size?: number;
  shape?: 'circle' | 'tile';
  /** Covers the initials once it has loaded. */
  imageUri?: string;
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const [first = '', second = ''] = words.map(word => Array.from(word)[0]);
  return (first + second).toUpperCase();
}

function getFillColor(id: string): string | undefined {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return initialsColors.fills[checksum % initialsColors.fills.length];
}

export function Initials(props: InitialsProps) {
  const { id, name, size = DEFAULT_SIZE_DP, shape = 'circle', imageUri } = props;
  const [loadedUri, setLoadedUri] = useState<string>();
  const hasImage = imageUri !== undefined && imageUri === loadedUri;
  const backgroundColor = hasImage ? undefined : getFillColor(id);

  return (
    <View
      aria-hidden
      style={[styles.frame, styles[shape], { width: size, height: size, backgroundColor }]}
    >
      {!hasImage && (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
          {getInitials(name)}
        </Text>
      )}
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(imageUri)}
        />
      ) : null}
    </View>
  );
}

interface AvatarProps {
  identity: Pick<Identity, 'id' | 'displayName' | 'imageUrl'>;
  size?: number;
}

export function Avatar({ identity, size }: AvatarProps) {
  const { uri } = useImageUri(identity.imageUrl);
  return <Initials id={identity.id} name={identity.displayName} size={size} imageUri={uri} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: { borderRadius: radii.full },
  tile: { borderRadius: radii.md },
  initials: { fontFamily: fonts.semiBold, color: initialsColors.foreground },
});
