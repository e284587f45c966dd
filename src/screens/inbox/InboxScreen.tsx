import type { ReactElement } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function InboxScreen(): ReactElement {
  return <Screen header={<Header title="InboxScreen" />}>{null}</Screen>;
}
