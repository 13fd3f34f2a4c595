import { Redirect } from 'expo-router';
import { useState } from 'react';
import { client } from '@/lib/client';
import { openingOfNew } from './opening';
import { ReportForm } from './report-form';

export function NewReport({ draftId }: { draftId?: string }) {
  const [opening] = useState(() => {
    const snapshot = client.getSnapshot();
    return snapshot.reports.some(({ id }) => id === draftId) ? null : openingOfNew(snapshot, draftId);
  });

  // An old address can name a draft that has since been filed.
  return opening ? <ReportForm opening={opening} /> : <Redirect href={`/report/${draftId}`} />;
}
