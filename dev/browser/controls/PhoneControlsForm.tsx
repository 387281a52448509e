import { findKey } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';

import type { RemoteServices } from '../../server/createSimulator';
import type { PhoneControls } from '../../stand-ins/phoneControls';
import { CONTROL_FIELDS_BY_GROUP } from './controlFields';

/** The app changes controls too, for example when it requests the notification permission. */
const POLL_INTERVAL_MS = 1000;

export function PhoneControlsForm({ simulator }: Pick<RemoteServices, 'simulator'>): ReactNode {
  const [controls, setControls] = useState<PhoneControls | null>(null);

  useEffect(() => {
    const loadControls = (): void => void simulator.getControls().then(setControls);
    loadControls();
    const intervalId = setInterval(loadControls, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [simulator]);

  if (!controls) return null;

  return Object.entries(CONTROL_FIELDS_BY_GROUP).map(([groupLabel, fields]) => (
    <fieldset key={groupLabel}>
      <legend>{groupLabel}</legend>
      {fields.map(({ name, label, valuesByLabel }) => (
        <label key={name}>
          {label}
          <select
            value={findKey(valuesByLabel, (value) => value === controls[name])}
            onChange={({ target }) => {
              const changes = { [name]: valuesByLabel[target.value] };
              setControls({ ...controls, ...changes });
              void simulator.updateControls(changes);
            }}
          >
            {Object.keys(valuesByLabel).map((optionLabel) => (
              <option key={optionLabel}>{optionLabel}</option>
            ))}
          </select>
        </label>
      ))}
    </fieldset>
  ));
}
