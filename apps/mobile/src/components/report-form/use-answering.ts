import {
  answersKeptFor,
  textAfterAnswering,
  toggleAnswer,
  type Answer,
  type Observed,
  type PhenomenonType,
  type Question,
} from '@landslide/domain';
import { useMemo } from 'react';
import { useLanguage } from '@/store/language';
import { useFormSession } from './form-session';

/** Changes to the type and the answers, with the text written from them kept in step. */
export function useAnswering() {
  const { form, set } = useFormSession();
  const language = useLanguage();

  return useMemo(() => {
    function apply({ type, observations }: Observed<PhenomenonType | null>): void {
      const before = form.getValues();
      const text = type ? textAfterAnswering(before, { type, observations }, language) : before;
      if (text.description !== before.description) set('description', text.description);
      if (text.otherText !== before.otherText) set('otherText', text.otherText);
      if (type !== before.type) set('type', type);
      set('observations', observations);
    }

    return {
      chooseType: (type: PhenomenonType) => {
        if (type !== form.getValues('type'))
          apply({ type, observations: answersKeptFor(type, form.getValues('observations')) });
      },
      tapAnswer: (question: Question, answer: Answer) => {
        const { type, observations } = form.getValues();
        apply({ type, observations: toggleAnswer(observations, question, answer) });
      },
    };
  }, [form, set, language]);
}
