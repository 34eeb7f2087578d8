// A labeled row of controls.

import type { ReactNode } from 'react';

interface ControlRowProps {
  label: string;
  children: ReactNode;
}

export function ControlRow({ label, children }: ControlRowProps) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}
