import { useNavigation } from '@react-navigation/native';

import { Badge, CardRow, Text } from '@/components';
import type { Space } from '@/infrastructure/api/generated/schema';

import { useSpacesTranslation } from '../useSpacesTranslation';
import { SpaceIcon } from './SpaceIcon';

export function SpaceRow({ space }: { space: Space }) {
  const t = useSpacesTranslation();
  const navigation = useNavigation();
  const memberCount = t('memberCount', { count: space.memberCount });
  const schoolCount = t('schoolCount', { count: space.schoolIds.length });
  return (
    <CardRow
      title={space.name}
      leading={<SpaceIcon type={space.type} />}
      subtitle={
        <>
          <Text variant="secondary">
            {space.type === 'crossSchool' ? `${schoolCount} · ${memberCount}` : memberCount}
          </Text>
          {space.myRole === 'manager' && <Badge tone="primary" label={t('roles.manager.label')} />}
        </>
      }
      indicator="chevron"
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
    />
  );
}
