import { ApiError } from '@landslide/sync';
import { commonMessages } from '@/messages/common';
import { useMessages } from './use-messages';

/** Turns anything thrown into a sentence that says what to do. A refusal keeps the server's own words. */
export function useErrorText() {
  const { errors } = useMessages(commonMessages);

  return (error: unknown): string => {
    if (!(error instanceof ApiError)) return errors.device;
    const { failure } = error;
    switch (failure.kind) {
      case 'unreachable':
        return errors.unreachable;
      case 'later':
        return failure.body?.code === 'rate_limited'
          ? errors.tooMany
          : (failure.body?.message ?? errors.later);
      case 'sign_in_required':
        return errors.signIn;
      case 'refused':
        return failure.body.message;
    }
  };
}
