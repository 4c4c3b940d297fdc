import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { AlertRuleForm } from '@/hooks/alert-rules/useAlertRuleForm';
import { RULE_TOGGLES, type AlertRuleInput } from '@/lib/alert-rules/rule';

import { LoiterTimeField } from './LoiterTimeField';

interface RuleSwitchProps extends Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'> {
  control: Control<AlertRuleInput>;
  name: (typeof RULE_TOGGLES)[number]['name'] | 'afterHoursOnly';
}

function RuleSwitch({ control, name, ...rowProps }: RuleSwitchProps) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

/** What a camera alerts on, and when. */
export function RuleSwitches({ form, isReadOnly }: { form: AlertRuleForm; isReadOnly: boolean }) {
  const { control, draft } = form;
  return (
    <>
      <Section label="Alert on">
        <Card className="gap-1 py-2">
          {RULE_TOGGLES.map(({ name, label, description, icon, tone }) => (
            <RuleSwitch
              key={name}
              control={control}
              name={name}
              variant="plain"
              leading={<IconDisc icon={icon} tone={draft[name] ? tone : 'neutral'} />}
              title={label}
              subtitle={description}
              isDisabled={isReadOnly}
            />
          ))}
          {draft.loitering && <LoiterTimeField control={control} isReadOnly={isReadOnly} />}
        </Card>
      </Section>
      <Section label="When">
        <RuleSwitch
          control={control}
          name="afterHoursOnly"
          leading={<IconDisc icon="night" tone={draft.afterHoursOnly ? 'info' : 'neutral'} />}
          title="After hours only"
          subtitle={
            draft.afterHoursOnly ? 'Alerts while armed and closed' : 'Off: alerts whenever armed'
          }
          isDisabled={isReadOnly}
        />
      </Section>
    </>
  );
}
