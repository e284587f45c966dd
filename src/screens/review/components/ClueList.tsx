import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import type { Source } from '../../../api/schema';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { useStyles, type Theme } from '../../../styles/theme';
import { createExcerpt, splitIntoSegments } from '../clueSegments';

/** The lines that fit beside the thumbnail, shared among the channels. */
const EXCERPT_LINE_COUNT = 7;
const MIN_LINES_PER_CHANNEL = 2;

interface Props {
  source: Source;
  isExcerpt: boolean;
}

/** Each channel that yielded text, with the matched words highlighted. */
export function ClueList({ source: { clues, matchedTexts }, isExcerpt }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const allChannels = [
    { name: 'caption', icon: 'chatbubble-outline', text: clues.caption },
    { name: 'transcript', icon: 'mic-outline', text: clues.transcript && `“${clues.transcript}”` },
    {
      name: 'ocrText',
      icon: 'scan-outline',
      text: isExcerpt ? clues.ocrText.replaceAll('\n', ' · ') : clues.ocrText,
    },
    { name: 'locationHints', icon: 'location-outline', text: clues.locationHints.join(' · ') },
  ] as const;
  const channels = allChannels.filter(({ text }) => text.trim() !== '');
  if (channels.length === 0) return <Text color="textMuted">{t('review.noClues')}</Text>;

  const getSegments = isExcerpt ? createExcerpt : splitIntoSegments;
  const lineCount = Math.max(
    Math.floor(EXCERPT_LINE_COUNT / channels.length),
    MIN_LINES_PER_CHANNEL,
  );
  return (
    <View style={styles.list}>
      {channels.map(({ name, icon, text }) => (
        <View key={name} style={styles.channel}>
          <Icon name={icon} size={18} color="textMuted" />
          <View style={styles.content}>
            <Text variant="label" color="textMuted">
              {t(`review.channels.${name}`)}
            </Text>
            <Text
              numberOfLines={isExcerpt ? lineCount : undefined}
              selectable={!isExcerpt}
              style={styles.clue}
            >
              {getSegments(text, matchedTexts).map((segment, index) => (
                <NativeText key={index} style={segment.isMatch && styles.match}>
                  {segment.text}
                </NativeText>
              ))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    channel: { flexDirection: 'row', gap: spacing.sm },
    content: { flex: 1 },
    clue: { fontSize: 14, lineHeight: 20 },
    match: { fontWeight: '700', color: colors.accentText, backgroundColor: colors.accentMuted },
  });
