import { Badge, CardRow, FileName, Text } from '@/components';
import { NodeTile } from '@/features/files/presentation/components/NodeTile';
import { useOpenNode } from '@/features/files/presentation/useOpenNode';
import type { SearchResult } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { sliceSnippet } from '../../domain/textSegments';
import { useSearchTranslation } from '../useSearchTranslation';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  result: SearchResult;
  onOpen?: () => void;
}

export function SearchResultRow({ result, onOpen }: SearchResultRowProps) {
  const t = useSearchTranslation();
  const { formatRelativeTime } = useFormatters();
  const openNode = useOpenNode();
  const { node, location, snippet } = result;
  const highlightedName = { text: node.name, highlights: result.nameHighlights };
  const locationNames =
    location.scope === 'space'
      ? location.names
      : [t(`locations.${location.scope}`), ...location.names];

  function handlePress() {
    onOpen?.();
    openNode(node);
  }

  return (
    <CardRow
      leading={<NodeTile node={node} />}
      title={
        <FileName
          name={node.name}
          weight="semibold"
          renderRange={(start, end) => (
            <HighlightedText {...sliceSnippet(highlightedName, start, end)} />
          )}
        />
      }
      subtitle={
        <>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {`${locationNames.join(' › ')} · ${formatRelativeTime(node.updatedAt)}`}
          </Text>
          {result.matchedTags.map((tag) => (
            <Badge key={tag} label={tag} icon="sell" tone="primary" />
          ))}
        </>
      }
      onPress={handlePress}
    >
      {snippet && (
        <Text variant="label" weight="regular" numberOfLines={2}>
          <HighlightedText {...snippet} />
        </Text>
      )}
    </CardRow>
  );
}
