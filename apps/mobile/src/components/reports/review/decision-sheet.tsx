import { commentSchema, isConfirmed, needsComment, type FiledStatus } from '@landslide/domain';
import type { ReportView } from '@landslide/sync';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useMessages } from '@/hooks/use-messages';
import { client } from '@/lib/client';
import { haptics } from '@/lib/haptics';
import { decisionMessages } from '@/messages/decisions';

export type Move = Exclude<FiledStatus, 'queued'>;

export const MOVE_TONES = {
  verified: 'green',
  rejected: 'red',
  resolved: 'gold',
  submitted: 'amber',
} as const;

interface Props {
  to: Move;
  /** The report as the manager read it. An edit that arrives behind the sheet is not what they decide on. */
  read: ReportView;
  comment: string;
  onComment: (comment: string) => void;
  onClose: () => void;
}

export function DecisionSheet({ to, read, comment, onComment, onClose }: Props) {
  const t = useMessages(decisionMessages);
  const [tried, setTried] = useState(false);
  const { title, effect, confirm } = t.moves[to];
  const { data: cleanComment = null, error } = commentSchema.safeParse(comment);
  const problem =
    error?.issues[0]?.message ?? (needsComment(to) && !cleanComment ? 'comment_required' : null);

  const decide = useAction(async () => {
    setTried(true);
    if (problem) return haptics.warning();
    await client.decide(read.id, { to, comment: cleanComment, seenUpdatedAt: read.updatedAt });
    haptics.success();
    onClose();
  });

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={<Button label={confirm} tone={MOVE_TONES[to]} busy={decide.busy} onPress={decide.run} />}
    >
      <Text tone="quiet">{effect}</Text>
      {to === 'resolved' && !isConfirmed(read) && <Callout tone="amber" message={t.neverVerified} />}
      <Field
        multiline
        label={needsComment(to) ? t.reason : t.comment}
        value={comment}
        onChangeText={onComment}
        error={tried ? problem : null}
      />
    </Sheet>
  );
}
