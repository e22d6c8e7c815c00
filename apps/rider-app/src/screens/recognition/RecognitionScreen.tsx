import { joinSentences } from '@buscue/core';
import { LabeledButton, StateMessage, type StateMessageProps } from '@buscue/ui';
import { useEffect, useState } from 'react';

import { AppScreen } from '../../components/AppScreen';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { Scanner } from './Scanner';

const TITLE = 'Recognise bus';

function UnavailableScreen(props: StateMessageProps) {
  useScreenAnnouncement(joinSentences(props.title, props.description));
  return (
    <AppScreen title={TITLE}>
      <StateMessage tone="caution" {...props} />
    </AppScreen>
  );
}

/** Shows the scanner, or the reason why it cannot run. */
export function RecognitionScreen() {
  const { services, permissionController } = useRuntime();
  const { busRecognizer } = services;
  const permission = useAppStore('device', ({ permissions }) => permissions.camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (busRecognizer) void permissionController.request('camera');
  }, [busRecognizer, permission, permissionController]);

  function handleCameraFailure() {
    setHasCameraFailed(true);
    // The camera also fails when the permission has been revoked.
    void permissionController.refreshStatuses();
  }

  if (!busRecognizer) {
    return (
      <UnavailableScreen
        icon="camera-off"
        title="Recognition is not set up"
        description="This copy of BusCue has no recognition server, so it cannot read bus numbers. Live arrivals still work."
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <AppScreen title={TITLE}>
        <StateMessage
          icon="camera"
          title="Asking for camera access"
          description="BusCue needs the camera to read bus numbers."
        />
      </AppScreen>
    );
  }
  if (permission === 'denied') {
    return (
      <UnavailableScreen
        icon="camera-off"
        title="Camera access is off"
        description="BusCue needs the camera to read bus numbers. Allow it in your phone’s settings."
      >
        <LabeledButton
          label="Open phone settings"
          onPress={() => void services.permissions.openSystemSettings()}
        />
      </UnavailableScreen>
    );
  }
  if (hasCameraFailed) {
    return (
      <UnavailableScreen
        icon="camera-off"
        title="The camera is not working"
        description="BusCue is not scanning. Close any other app that uses the camera, then try again."
      >
        <LabeledButton label="Try again" onPress={() => setHasCameraFailed(false)} />
      </UnavailableScreen>
    );
  }
  return <Scanner recognizer={busRecognizer} onCameraFailure={handleCameraFailure} />;
}
