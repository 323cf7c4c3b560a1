import {
  Avatar,
  GroupedCard,
  NextPageFooter,
  QueryContent,
  Row,
  SearchBar,
  Sheet,
  Text,
  useActionRunner,
} from '@/components';
import type { SchoolSpace, SchoolUser } from '@/infrastructure/api/generated/schema';

import { useAssignManagerMutation } from '../../data/adminMutations';
import { useSchoolUsersQuery } from '../../data/adminQueries';
import { useAdminTranslation } from '../useAdminTranslation';
import { useSearchInput } from '../useSearchInput';

interface ManagerSheetProps {
  schoolId: string;
  space: SchoolSpace;
  onClose: () => void;
}

export function ManagerSheet(props: ManagerSheetProps) {
  const t = useAdminTranslation();
  return (
    <Sheet
      isTall
      title={t('spaces.assignManager')}
      subtitle={props.space.name}
      onClose={props.onClose}
    >
      <TeacherPicker {...props} />
    </Sheet>
  );
}

function TeacherPicker({ schoolId, space, onClose }: ManagerSheetProps) {
  const t = useAdminTranslation();
  const runAction = useActionRunner();
  const { searchText, searchBarProps } = useSearchInput();
  const query = useSchoolUsersQuery(schoolId, { q: searchText, role: 'teacher', state: 'active' });
  const mutation = useAssignManagerMutation(space.id);

  async function assignManager({ id, displayName: name }: SchoolUser) {
    const isAssigned = await runAction(() => mutation.mutateAsync(id), {
      confirmation: {
        title: t('spaces.assignTitle', { name }),
        message: t('spaces.assignMessage', { space: space.name }),
        confirmLabel: t('spaces.assignLabel'),
      },
      successMessage: t('spaces.assigned', { name }),
    });
    if (isAssigned) onClose();
  }

  return (
    <>
      <SearchBar placeholder={t('spaces.searchTeacher')} {...searchBarProps} />
      <QueryContent query={query}>
        {(teachers) =>
          teachers.length === 0 ? (
            <Text color="secondaryText">{t('spaces.noTeachers')}</Text>
          ) : (
            <GroupedCard>
              {teachers.map((teacher) => (
                <Row
                  key={teacher.id}
                  leading={<Avatar userId={teacher.id} name={teacher.displayName} />}
                  title={teacher.displayName}
                  subtitle={teacher.classNames.join(', ')}
                  onPress={() => assignManager(teacher)}
                />
              ))}
            </GroupedCard>
          )
        }
      </QueryContent>
      {query.hasNextPage && <NextPageFooter query={query} />}
    </>
  );
}
