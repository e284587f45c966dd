import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/schema';
import { Card } from '../../../components/common/Card';
import { ActionSheet } from '../../../components/layout/ActionSheet';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDocumentStates } from '../../../offline/documents/useDocumentStates';
import { useRequirePlan } from '../../paywall/hooks/useRequirePlan';
import { addItemWithinLimit } from '../formRules';
import { useAttachDocument } from '../hooks/useAttachDocument';
import { BookingSection } from './BookingSection';
import { DocumentRow } from './DocumentRow';

export function DocumentsSection({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requirePlan = useRequirePlan();
  const attachDocument = useAttachDocument(trip.id);
  const states = useDocumentStates(trip.documents);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => requirePlan(() => setIsSheetOpen(true));

  return (
    <>
      <BookingSection
        kind="document"
        title={t('trips.bookings.documents')}
        isEmpty={states.length === 0}
        onAdd={() => addItemWithinLimit('documentsPerTrip', states.length, openSheet)}
      >
        <Card>
          {states.map(state => (
            <DocumentRow
              key={state.document.id}
              state={state}
              onPress={() =>
                navigation.navigate('TripDocument', {
                  tripId: trip.id,
                  documentId: state.document.id,
                })
              }
            />
          ))}
        </Card>
      </BookingSection>
      {isSheetOpen && (
        <ActionSheet
          title={t('trips.document.add')}
          actions={[
            {
              label: t('trips.document.pickPdf'),
              icon: 'document-text-outline',
              onPress: () => attachDocument('pdf'),
            },
            {
              label: t('trips.document.pickImage'),
              icon: 'image-outline',
              onPress: () => attachDocument('image'),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
