import { Text as PlainText, type TextProps } from 'react-native';
import type { Tone } from '@/theme/tokens';

const VARIANTS = {
  title: 'font-strong text-2xl',
  heading: 'font-strong text-lg/6',
  subheading: 'font-semi text-base/[1.375rem]',
  label: 'font-semi text-sm',
  body: 'font-regular text-[0.9375rem]/[1.375rem]',
  small: 'font-regular text-[0.8125rem]/[1.125rem]',
  caption: 'font-semi text-xs',
  /** For a label in a fixed slot, which large text would only cut short. */
  fitted: 'font-semi text-[12px]/[16px]',
  eyebrow: 'font-semi text-xs uppercase tracking-[0.8px]',
  figure: 'font-mono text-sm',
};

export type TextTone = Tone | 'ink' | 'quiet' | 'onSolid';

const COLOURS: Record<TextTone, string> = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  onSolid: 'text-on-solid',
  neutral: 'text-neutral',
  green: 'text-green',
  blue: 'text-blue',
  gold: 'text-gold',
  amber: 'text-amber',
  red: 'text-red',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  'aria-level'?: number;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: Props) {
  return (
    <PlainText
      aria-level={props.role === 'heading' && variant !== 'title' ? 2 : undefined}
      maxFontSizeMultiplier={variant === 'fitted' ? 1.15 : undefined}
      className={`${VARIANTS[variant]} ${COLOURS[tone]} ${className}`}
      {...props}
    />
  );
}
