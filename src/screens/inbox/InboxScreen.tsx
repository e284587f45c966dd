import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../api/account';
import { getErrorMessage } from '../../api/errors';
import { useLoadOlderSources, useSources } from '../../api/sources/sourceQueries';
import { useQueuedWrites } from '../../api/writeHooks';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { spacing } from '../../styles/tokens';
import { useOpenAddSource } from '../addSource/hooks/useOpenAddSource';
import { QuotaCard } from './components/QuotaCard';
import { SourceRow } from './components/SourceRow';
import { listInboxItems, type InboxItem } from './inboxItems';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const sourcesQuery = useSources();
  const accountQuery = useAccount();
  const openAddSource = useOpenAddSource();
  const refreshInbox = (): Promise<unknown> =>
    Promise.all([sourcesQuery.refetch(), accountQuery.refetch()]);
  const refreshControl = useRefreshControl(refreshInbox);
  const header = <TabHeader title={t('common.tabs.Inbox')} />;
  const list = sourcesQuery.data;

  const listRef = useRef<FlashListRef<InboxItem>>(null);
  const addedSourceWriteId = useQueuedWrites()
    .filter(({ write }) => write.type === 'addLink' || write.type === 'addScreenshot')
    .at(-1)?.id;
  useEffect(() => {
    if (addedSourceWriteId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [addedSourceWriteId]);

  if (!list?.sources.length) {
    return (
      <Screen header={header} onRefresh={refreshInbox}>
        <QuotaCard />
        {list ? (
          <EmptyState
            art="inbox"
            title={t('inbox.emptyTitle')}
            message={t('inbox.empty')}
            action={{ label: t('inbox.emptyAction'), onPress: openAddSource }}
          />
        ) : (
          <LoadingState query={sourcesQuery} />
        )}
      </Screen>
    );
  }

  const renderItem = ({ item }: { item: InboxItem }): ReactElement =>
    typeof item === 'string' ? (
      <View style={styles.heading}>
        <Section title={t(`inbox.sections.${item}`)} />
      </View>
    ) : (
      <SourceRow source={item} />
    );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        ref={listRef}
        data={listInboxItems(list.sources)}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        // Otherwise a row that arrives at the top would stay above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={QuotaCard}
        ListFooterComponent={list.nextCursor ? OlderSourcesButton : null}
      />
    </Screen>
  );
}

function OlderSourcesButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useLoadOlderSources();
  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button variant="text" label={t('inbox.showOlder')} isLoading={isPending} onPress={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md },
});
