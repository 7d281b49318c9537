import { useState } from 'react';
import { COLORS } from '../../../constants/theme';
import { useAddRecord } from '../../../hooks/customer/records/useAddRecord';
import { useOwnedRecords } from '../../../hooks/customer/records/useOwnedRecords';
import { Button } from '../../common/controls/Button';
import { OptionRow } from '../../common/controls/OptionRow';
import { PickerCard } from '../../common/controls/PickerCard';
import { AppText } from '../../common/display/AppText';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Sheet } from '../../common/overlays/Sheet';

/**
 * Chooses one of the records at `path`, or adds one and chooses it. `texts` is `{ label, choose,
 * add, none? }`, where `none` names the option that clears the choice. `getOptionProps(record)`
 * returns the props of its OptionRow.
 */
export function RecordPickerCard({
  path,
  selectedId,
  onChange,
  error,
  texts,
  formRouteName,
  getOptionProps,
  renderSelection,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const query = useOwnedRecords(path);
  const records = query.data?.items ?? [];
  const openForm = useAddRecord({ path, formRouteName, onAdded: onChange });
  const selectedRecord = records.find(({ id }) => id === selectedId);
  const isEmpty = query.data?.items.length === 0;

  function selectRecord(id) {
    setIsOpen(false);
    onChange(id);
  }

  function addRecord() {
    setIsOpen(false);
    openForm();
  }

  return (
    <>
      <PickerCard
        label={texts.label}
        error={error}
        onPress={isEmpty ? openForm : () => setIsOpen(true)}
      >
        {selectedRecord ? (
          renderSelection(selectedRecord)
        ) : (
          <AppText variant="bodyStrong" color={COLORS.accent}>
            {isEmpty ? texts.add : texts.choose}
          </AppText>
        )}
      </PickerCard>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={texts.choose}
        footer={<Button variant="tint" icon="add" title={texts.add} onPress={addRecord} />}
      >
        {!query.data && <QueryFallback query={query} />}
        {records.map((record) => (
          <OptionRow
            key={record.id}
            {...getOptionProps(record)}
            isSelected={record === selectedRecord}
            onPress={() => selectRecord(record.id)}
          />
        ))}
        {texts.none ? (
          <OptionRow
            title={texts.none}
            isSelected={!selectedRecord}
            onPress={() => selectRecord(null)}
          />
        ) : null}
      </Sheet>
    </>
  );
}
