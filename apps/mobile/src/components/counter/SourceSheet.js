import { ChoiceGroup, Sheet } from '../ui';

export function SourceSheet({ isVisible, sources, sourceId, onSelect, onClose }) {
  function handleChange(nextSourceId) {
    onSelect(nextSourceId);
    onClose();
  }

  return (
    <Sheet title="Count with" isVisible={isVisible} onClose={onClose}>
      <ChoiceGroup label="Count with" options={sources} value={sourceId} onChange={handleChange} />
    </Sheet>
  );
}
