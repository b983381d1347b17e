import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColumnForm } from '../../../hooks/imports/useColumnForm';
import type { ColumnChoice, ColumnMapping, FieldDescriber } from '../../../types/imports';
import { findColumns, listAssignedLetters, toColumnChoice } from '../../../utils/imports/columns';
import { Banner, Button, Card, FormLayout } from '../../common';
import { ColumnPicker } from './ColumnPicker';
import { RowFilterField } from './RowFilterField';
import { UnreadColumnPicker } from './UnreadColumnPicker';

type ColumnMappingFormProps = {
  header: ReactNode;
  mapping: ColumnMapping;
  describeField: FieldDescriber;
  onSubmit: (choice: ColumnChoice) => Promise<unknown>;
};

/** Maps a file's columns to the fields that `mapping` lists, whatever the file is for. */
export function ColumnMappingForm({
  header,
  mapping,
  describeField,
  onSubmit,
}: ColumnMappingFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const columnForm = useColumnForm(mapping, describeField);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { isConfirmed, fields, requiredFields, questions } = mapping;

  const askedFields = fields.filter(({ name }) => questions.some(({ field }) => field === name));
  const columnQuestions = questions
    .filter(question => !question.field)
    .flatMap(question =>
      findColumns(mapping, question.columnLetters).map(column => ({ ...question, column })),
    );
  const hasColumn = (field: string): boolean => Boolean(columnForm.lettersByField[field]?.length);
  const missingFields = requiredFields
    .filter(group => !group.some(hasColumn))
    .map(([field]) => field);
  const otherFields = fields.filter(field => !askedFields.includes(field));
  const visibleFields = otherFields.filter(
    ({ name }) =>
      showsAllFields ||
      hasColumn(name) ||
      listAssignedLetters(mapping, name).length > 0 ||
      missingFields.includes(name),
  );

  return (
    <FormLayout
      form={columnForm.form}
      header={header}
      submitLabel={t('columns.submit')}
      onSubmit={values => onSubmit(toColumnChoice(values))}
    >
      <Banner
        icon={Columns3}
        tone="info"
        title={isConfirmed ? undefined : t('columns.introTitle')}
        message={t(
          mapping.columns.some(column => column.header)
            ? 'columns.intro'
            : 'columns.introWithoutHeaders',
        )}
      />
      {askedFields.map(field => (
        <Card key={field.name}>
          <ColumnPicker columnForm={columnForm} field={field} />
        </Card>
      ))}
      {columnQuestions.map(({ kind, column, values }) => (
        <Card key={column.letter}>
          {values ? (
            <RowFilterField columnForm={columnForm} column={column} values={values} />
          ) : (
            <UnreadColumnPicker columnForm={columnForm} column={column} questionKind={kind} />
          )}
        </Card>
      ))}
      {visibleFields.length > 0 && (
        <Card title={t(questions.length > 0 ? 'columns.otherTitle' : 'columns.title')}>
          {visibleFields.map(field => (
            <ColumnPicker key={field.name} columnForm={columnForm} field={field} />
          ))}
        </Card>
      )}
      {visibleFields.length < otherFields.length && (
        <Button
          variant="text"
          label={t('columns.showAllFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </FormLayout>
  );
}
