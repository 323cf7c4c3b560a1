import { useState } from 'react';

import { Button, CardRow, IconButton, Text } from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { NodePickerSheet } from '@/features/files/presentation/components/NodePickerSheet';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

interface TemplatePickerProps {
  fileName: string | undefined;
  onChange: (template: { id: string; name: string } | null) => void;
}

export function TemplatePicker({ fileName, onChange }: TemplatePickerProps) {
  const t = useAssignmentsTranslation();
  const tCommon = useCommonTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {fileName ? (
        <CardRow
          isFileName
          leading={<FileIcon name={fileName} />}
          title={fileName}
          trailing={
            <IconButton
              icon="close"
              label={tCommon('removeNamed', { name: fileName })}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <Button
          variant="dashed"
          icon="attach-file"
          label={t('form.chooseTemplate')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Text variant="secondary">{t('form.templateHint')}</Text>
      {isOpen && (
        <NodePickerSheet
          mode="file"
          title={t('form.chooseTemplate')}
          confirmLabel={t('form.chooseTemplate')}
          onSelect={({ id, name }) => onChange({ id, name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
