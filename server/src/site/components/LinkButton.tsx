import type {AnchorHTMLAttributes} from 'react';
import type {ButtonVariant} from './Button';
import {Icon} from './Icon';

interface LinkButtonProps extends AnchorHTMLAttributes<HTMLAnchorElement> {
  href: string;
  variant?: ButtonVariant;
  icon?: string;
}

export function LinkButton({
  variant = 'secondary',
  icon,
  children,
  ...linkProps
}: LinkButtonProps) {
  return (
    <a className={`button button-${variant}`} {...linkProps}>
      {icon && <Icon path={icon} />}
      {children}
    </a>
  );
}
