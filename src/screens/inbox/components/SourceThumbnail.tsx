import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Source } from '../../../api/schema';
import { selectFoodArt } from '../../../components/art/selectFoodArt';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { Icon, type IconName } from '../../../components/common/Icon';
import { useStyles, type Theme } from '../../../styles/theme';

interface Props {
  source: Source;
  style: StyleProp<ViewStyle>;
}

function getPlaceholderIcon({ kind, status }: Source): IconName {
  if (kind === 'screenshot') return 'image-outline';
  return status === 'failed' ? 'videocam-off-outline' : 'videocam-outline';
}

export function SourceThumbnail({ source, style }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { thumbnailKey, mentions, clues } = source;
  if (!thumbnailKey && !clues.caption) {
    return (
      <View style={[styles.placeholder, style]}>
        <Icon name={getPlaceholderIcon(source)} size={22} color="textMuted" />
      </View>
    );
  }
  const art = selectFoodArt(mentions[0]?.candidates[0]?.cuisine, clues.caption);
  return <Thumbnail fileKey={thumbnailKey} art={art} style={style} />;
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
  });
