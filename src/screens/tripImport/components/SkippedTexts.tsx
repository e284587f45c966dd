import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Sheet } from '../../../components/layout/Sheet';
import { useStyles, type Theme } from '../../../styles/theme';

interface Props {
  texts: string[];
  onEdit(): void;
}

/** Shows what the parser did not put in the trip, so that a misread stop is not lost unnoticed. */
export function SkippedTexts({ texts, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('tripImport.preview.skippedCount', { count: texts.length });

  return (
    <Card>
      <Row
        title={title}
        subtitle={t('tripImport.preview.skippedHint')}
        leading={<IconTile icon="reader-outline" tone="neutral" />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Text color="textMuted">{t('tripImport.preview.skippedHelp')}</Text>
          <View style={styles.texts}>
            {texts.map((text, index) => (
              <Text key={index} variant="secondary" selectable>
                {text}
              </Text>
            ))}
          </View>
          <Button variant="secondary" label={t('tripImport.preview.editAnswer')} onPress={onEdit} />
        </Sheet>
      )}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    texts: {
      padding: spacing.lg,
      gap: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
