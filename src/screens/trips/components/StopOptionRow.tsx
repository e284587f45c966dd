import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../../components/art/Thumbnail';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { sizes } from '../../../styles/tokens';
import type { StopOption } from '../stopOptions';

interface Props {
  option: StopOption;
  /** Defaults to the option's name. */
  title?: string;
  isSelected: boolean;
  onPress(): void;
}

export function StopOptionRow({
  option,
  title = option.name,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Row
      title={title}
      subtitle={option.subtitle}
      leading={
        option.thumbnail ? (
          <Thumbnail {...option.thumbnail} style={styles.thumbnail} />
        ) : (
          <IconTile icon="text-outline" tone="neutral" />
        )
      }
      selection={{ role: 'checkbox', isSelected }}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: 14 },
});
