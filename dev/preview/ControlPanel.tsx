import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { FAULT_MODES } from '../faultModes';
import {
  readControls,
  SAMPLE_LABELS,
  writeControls,
  type Controls,
} from './controls';

type Switch = Exclude<keyof Controls, 'labelsInView'>;

function ControlPanel(): ReactElement {
  const [controls, setControls] = useState(readControls);
  useEffect(() => writeControls(controls), [controls]);
  useEffect(() => {
    fetch(`${import.meta.env.REGISTRY_URL}/dev/faults`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mode: controls.fault }),
    });
  }, [controls.fault]);

  function toggleLabel(code: string, isInView: boolean): void {
    const others = controls.labelsInView.filter(other => other !== code);
    setControls({
      ...controls,
      labelsInView: isInView ? [...others, code] : others,
    });
  }

  function choice<Name extends Switch>(
    title: string,
    name: Name,
    options: Record<Controls[Name], string>,
  ): ReactElement {
    return (
      <fieldset>
        <legend>{title}</legend>
        {Object.entries<string>(options).map(([value, label]) => (
          <label key={value}>
            <input
              type="radio"
              checked={controls[name] === value}
              onChange={() => setControls({ ...controls, [name]: value })}
            />{' '}
            {label}
          </label>
        ))}
      </fieldset>
    );
  }

  return (
    <>
      <fieldset>
        <legend>Labels in front of the camera</legend>
        {Object.entries(SAMPLE_LABELS).map(([code, label]) => (
          <label key={code}>
            <input
              type="checkbox"
              checked={controls.labelsInView.includes(code)}
              onChange={event => toggleLabel(code, event.target.checked)}
            />{' '}
            {label}
          </label>
        ))}
      </fieldset>
      {choice('Signal', 'signal', {
        online: 'Online',
        offline: 'Airplane mode',
      })}
      {choice('Servers', 'fault', FAULT_MODES)}
      {choice('Camera', 'camera', {
        granted: 'Allowed',
        denied: 'Denied',
        unavailable: 'Missing',
      })}
      {choice('Fingerprint', 'finger', {
        notEnrolled: 'None enrolled',
        success: 'Right finger',
        failed: 'Wrong finger',
        cancelled: 'Prompt cancelled',
        lockedOut: 'Sensor locked out',
      })}
    </>
  );
}

createRoot(document.getElementById('controls') ?? document.body).render(
  <ControlPanel />,
);
