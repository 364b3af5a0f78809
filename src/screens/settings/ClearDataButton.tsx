import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { ListRow } from '../../components/ListRow';
import { PromptSheet } from '../../components/PromptSheet';
import { useStores } from '../../hooks/useStores';

export function ClearDataButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Clear all data"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ClearDataSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function ClearDataSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { app } = useStores();
  const isClearing = useStore(app.state, state => state.isClearingData);
  const [deletesCaptures, setDeletesCaptures] = useState(false);
  return (
    <PromptSheet
      icon="trash-can-outline"
      tone="error"
      title="Clear all data?"
      text="This erases My Games, your settings and your play history for good. The games themselves stay installed."
      onClose={onClose}
    >
      <Card>
        <ListRow
          role="checkbox"
          icon="image-multiple-outline"
          title="Also delete captures"
          description={
            deletesCaptures
              ? 'The files are deleted from this phone'
              : 'The files stay in your Gallery app'
          }
          isChecked={deletesCaptures}
          trailing={<CheckMark isChecked={deletesCaptures} />}
          onPress={() => setDeletesCaptures(!deletesCaptures)}
        />
      </Card>
      <Button
        label="Clear everything"
        variant="destructive"
        isLoading={isClearing}
        onPress={() => app.clearAllData({ deletesCaptures })}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </PromptSheet>
  );
}
