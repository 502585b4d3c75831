import type {ButtonHTMLAttributes} from 'react';
import {Icon} from './Icon';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'wallet' | 'text';

interface ButtonProps extends ButtonHTMLAttributes<HTMLButtonElement> {
  variant?: ButtonVariant;
  icon?: string;
}

export function Button({
  variant = 'primary',
  icon,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="submit"
      className={`button button-${variant}`}
      {...buttonProps}>
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}
