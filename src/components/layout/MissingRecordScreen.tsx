import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../api/loadable';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Header } from './Header';
import { Screen } from './Screen';

interface Props {
  /** The query that should hold the record. Once it has data, the record counts as deleted. */
  query: Loadable<unknown>;
  deletedMessage: string;
}

/** Stands in for a stack screen whose record is loading, failed to load or has been deleted. */
export function MissingRecordScreen({ query, deletedMessage }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header />}>
      {query.data === undefined ? (
        <LoadingState query={query} />
      ) : (
        <EmptyState
          art="compass"
          message={deletedMessage}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
