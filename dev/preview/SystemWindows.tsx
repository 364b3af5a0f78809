import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MediaFile } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/FakeDevice';

const TOAST_DURATION_MS = 5000;

interface SystemWindowProps {
  device: FakeDevice;
}

export function SystemToast({ device }: SystemWindowProps): ReactNode {
  const message = useStore(device.screen, state => state.hudMessage);
  useEffect(() => {
    const timer = setTimeout(() => device.screen.setState({ hudMessage: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, message]);
  return (
    message && (
      <p className="toast" role="status">
        {message}
      </p>
    )
  );
}

export function SystemDialogView({ device }: SystemWindowProps): ReactNode {
  const dialog = useStore(device.screen, state => state.dialog);
  if (!dialog) {
    return null;
  }
  return (
    <div className="layer system-scrim">
      <div className="system-dialog" role="alertdialog" aria-label={dialog.title}>
        <small>Simulated Android screen</small>
        <h2>{dialog.title}</h2>
        {dialog.file && <FileViewer file={dialog.file} />}
        <p>{dialog.text}</p>
        <div className="actions">
          {dialog.declineLabel && (
            <button onClick={() => dialog.answer(false)}>{dialog.declineLabel}</button>
          )}
          <button onClick={() => dialog.answer(true)}>{dialog.acceptLabel}</button>
        </div>
      </div>
    </div>
  );
}

function FileViewer({ file }: { file: MediaFile }): ReactNode {
  const [url] = useState(() => URL.createObjectURL(new Blob([file.bytes])));
  return file.kind === 'video' ? (
    <video src={url} autoPlay loop muted />
  ) : (
    <img src={url} alt="Sample screenshot" />
  );
}
