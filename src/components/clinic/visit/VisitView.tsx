import { hasVisitEnded } from '@domain/clinic/visitStatus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord } from '@/sync/hooks';

import { useVisitContent } from '../record/useVisitContent';
import { Examination } from './Examination';
import { VisitSummary } from './VisitSummary';

/** The examination's steps for those who may edit it, and its summary otherwise. */
export function VisitView({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const localVisit = useRecord('visit', visitId);
  const query = useVisitContent(visitId);
  const pet = useRecord('pet', query.data?.visit.petId);

  if (!query.data || !pet) {
    return (
      <Screen title={t('clinic.visit.title')}>
        <QueryView query={query} skeleton={<SkeletonCard bodyHeight={240} />}>
          {() => <SkeletonCard bodyHeight={240} />}
        </QueryView>
      </Screen>
    );
  }
  if (localVisit && !hasVisitEnded(localVisit) && can('examinePets')) {
    return <Examination key={visitId} visit={localVisit} pet={pet} />;
  }
  return <VisitSummary content={query.data} pet={pet} />;
}
