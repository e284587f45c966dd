import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListFields } from '../../../api/lists/listQueries';
import type { ListKind } from '../../../api/schema';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FormTextField } from '../../../components/common/FormTextField';
import { Section } from '../../../components/common/Section';
import { Sheet } from '../../../components/layout/Sheet';
import { LIST_KINDS } from '../listKinds';

const MAX_NAME_LENGTH = 60;

interface Props {
  /** The list to edit. Without one, the form describes a new list. */
  list?: ListFields;
  onSubmit(fields: ListFields): void;
  /** Also called before `onSubmit`. */
  onClose(): void;
}

export function ListFormSheet({ list, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ListFields>({
    defaultValues: { name: list?.name ?? '', kind: list?.kind ?? 'custom' },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const submitForm = handleSubmit(({ name, kind }) => {
    onClose();
    onSubmit({ name: name.trim(), kind });
  });

  return (
    <Sheet title={t(list ? 'lists.editList' : 'lists.newList')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('lists.form.name')}
        placeholder={t('lists.form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        rules={{ validate: name => name.trim() !== '' || t('lists.form.nameRequired') }}
        onSubmitEditing={() => submitForm()}
      />
      <Section title={t('lists.form.kind')}>
        <ChipGroup>
          {(Object.keys(LIST_KINDS) as ListKind[]).map(kind => (
            <Chip
              key={kind}
              label={t(`lists.kinds.${kind}`)}
              icon={LIST_KINDS[kind].icon}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Button label={t(list ? 'common.save' : 'lists.form.create')} onPress={submitForm} />
    </Sheet>
  );
}
