import type { ColumnField, ColumnMapping, CsvTable } from '@meal-logging/domain/transfer';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const EDITABLE_FIELDS = [
  'date',
  'time',
  'meal',
  'name',
  'kcal',
  'carbsG',
  'proteinG',
  'fatG',
  'amount',
  'unit',
  'grams',
] satisfies ColumnField[];
type EditableField = (typeof EDITABLE_FIELDS)[number];

interface ColumnsCardProps {
  table: CsvTable;
  columns: ColumnMapping;
  missingFields: readonly ColumnField[];
  onChange: (columns: ColumnMapping) => void;
}

export function ColumnsCard({ table, columns, missingFields, onChange }: ColumnsCardProps): ReactNode {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<EditableField | null>(null);
  const [showsUnusedNames, setShowsUnusedNames] = useState(false);
  const columnIndexes = table.header.flatMap((name, index) =>
    name || table.sampleValues[index] ? index : [],
  );
  const unusedIndexes = columnIndexes.filter((index) => !Object.values(columns).includes(index));

  function getColumnLabel(index: number | undefined): string {
    if (index === undefined) return t('transfer.columns.none');
    return table.header[index] || t('transfer.columns.unnamed', { number: index + 1 });
  }

  return (
    <Card isList title={t('transfer.columns.title')}>
      {EDITABLE_FIELDS.map((field, index) => {
        const isMissing = missingFields.includes(field);
        const color = columns[field] === undefined ? 'textMuted' : 'text';
        return (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => setEditedField(field)} style={layout.row}>
              <View style={[layout.spread, layout.fill]}>
                <Text variant="label">{t(`transfer.columns.fields.${field}`)}</Text>
                <Text
                  variant={isMissing ? 'label' : 'body'}
                  color={isMissing ? 'attention' : color}
                  style={layout.shrink}
                >
                  {isMissing ? t('transfer.columns.choose') : getColumnLabel(columns[field])}
                </Text>
              </View>
              <Icon source={ChevronRight} color="textMuted" />
            </Touchable>
          </Fragment>
        );
      })}
      {unusedIndexes.length > 0 && (
        <>
          <Divider />
          <Touchable aria-expanded={showsUnusedNames} onPress={() => setShowsUnusedNames(!showsUnusedNames)}>
            <ListRow title={t('transfer.columns.unused', { count: unusedIndexes.length })}>
              <Text variant="caption" color="textMuted" numberOfLines={showsUnusedNames ? undefined : 2}>
                {unusedIndexes.map(getColumnLabel).join(', ')}
              </Text>
            </ListRow>
          </Touchable>
        </>
      )}
      {editedField && (
        <OptionSheet
          title={t('transfer.columns.sheetTitle', { field: t(`transfer.columns.fields.${editedField}`) })}
          options={[undefined, ...columnIndexes].map((index) => ({
            value: index,
            title: getColumnLabel(index),
            subtitle: table.sampleValues[index ?? -1] || undefined,
          }))}
          selectedValue={columns[editedField]}
          onSelect={(index) => onChange({ ...columns, [editedField]: index })}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}
