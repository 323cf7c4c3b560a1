import { zodResolver } from '@hookform/resolvers/zod';
import { addWeeks } from 'date-fns/addWeeks';
import { isEqual } from 'date-fns/isEqual';
import { isFuture } from 'date-fns/isFuture';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Assignment } from '@/infrastructure/api/generated/schema';

import { useAssignmentsTranslation } from './useAssignmentsTranslation';

const MAX_TITLE_LENGTH = 120;
const MAX_INSTRUCTIONS_LENGTH = 5000;
const DEFAULT_DUE_HOUR = 18;

export function useAssignmentForm(assignment?: Assignment) {
  const t = useAssignmentsTranslation();
  const createTextSchema = (count: number) =>
    z.string().trim().max(count, t('form.tooLong', { count }));
  const isAllowedDueTime = (dueAt: Date) =>
    isFuture(dueAt) || (assignment !== undefined && isEqual(dueAt, assignment.dueAt));

  const schema = z.object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, t('form.titleRequired')),
    instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH),
    dueAt: z.date().refine(isAllowedDueTime, t('form.dueInPast')),
    // The assignment's current template has no `id`, so saving leaves it as it is.
    template: z.object({ id: z.string().optional(), name: z.string() }).nullable(),
  });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: assignment?.title ?? '',
      instructions: assignment?.instructions ?? '',
      dueAt: assignment
        ? new Date(assignment.dueAt)
        : setHours(addWeeks(startOfToday(), 1), DEFAULT_DUE_HOUR),
      template: assignment?.templateName ? { name: assignment.templateName } : null,
    },
  });
}
