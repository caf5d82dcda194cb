import { BODY_SYSTEMS, VITAL_SIGNS } from '@domain/clinic/examination';
import type { ClinicalVisit } from '@domain/clinic/medicalRecord';
import { wasVisitDismissed } from '@domain/clinic/visitStatus';
import type { RecordOf } from '@domain/records';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useTable } from '@/sync/hooks';

import type { VisitContent } from './timeline';

export interface RecordSection {
  title: string;
  lines: string[];
}

/** Words the medical record once, for the screens and for print. */
export interface RecordWording {
  getVisitTitle(visit: ClinicalVisit): string;
  getVisitByline(visit: ClinicalVisit): string;
  listVitals(vitals: ClinicalVisit['vitals']): { label: string; value: string }[];
  /** Only the sections that have content; vital signs and prescriptions are not among them. */
  listSections(content: VisitContent): RecordSection[];
  getPrescriptionTitle(prescription: RecordOf<'prescription'>): string;
  getNoteTitle(note: RecordOf<'visitNote'>): string;
  getEntryByline(entry: { authorId: string; createdAt: string }): string;
}

export function useRecordWording(): RecordWording {
  const { t } = useTranslation();
  const format = useFormat();
  const staff = useTable('staff');

  function listExamLines(exam: ClinicalVisit['exam']): string[] {
    const findings = exam
      .filter((entry) => entry.finding !== '')
      .map((entry) => `${t(`clinic.fields.${entry.system}`)}: ${entry.finding}`);
    const normalSystems = exam
      .filter((entry) => entry.finding === '')
      .map((entry) => t(`clinic.fields.${entry.system}`).toLowerCase());
    if (normalSystems.length === 0) return findings;
    if (normalSystems.length === BODY_SYSTEMS.length) return [t('clinic.record.allNormal')];
    return [...findings, t('clinic.record.normalSystems', { systems: normalSystems.join(', ') })];
  }

  function listStayLines({ admittedAt, dischargedAt }: ClinicalVisit): (string | null)[] {
    return [
      admittedAt && t('clinic.stay.admittedAt', { time: format.dateTime(admittedAt) }),
      dischargedAt && t('clinic.stay.dischargedAt', { time: format.dateTime(dischargedAt) }),
    ];
  }

  return {
    getVisitTitle: (visit) => {
      if (wasVisitDismissed(visit)) return t('clinic.record.dismissed');
      return visit.diagnosis.split('\n')[0] || t('clinic.visit.title');
    },

    getVisitByline: (visit) =>
      joinDetails([
        format.dateTime(visit.createdAt),
        visit.doctorId && staff.get(visit.doctorId)?.name,
        visit.branchName,
      ]),

    listVitals: (vitals) =>
      VITAL_SIGNS.flatMap((sign) => {
        const value = vitals[sign];
        if (value === null) return [];
        const valueText = `${format.quantity(value)} ${t(`clinic.vitals.units.${sign}`)}`;
        return [{ label: t(`clinic.fields.${sign}`), value: valueText }];
      }),

    listSections: ({ visit, treatments }) => {
      const treatmentLines = treatments.map(({ name, qty }) =>
        qty === 1 ? name : `${name} × ${format.quantity(qty)}`,
      );
      const sections = [
        { title: t('clinic.fields.anamnesis'), lines: [visit.anamnesis] },
        { title: t('clinic.steps.exam'), lines: listExamLines(visit.exam) },
        { title: t('clinic.fields.diagnosis'), lines: [visit.diagnosis] },
        { title: t('clinic.record.treatments'), lines: treatmentLines },
        { title: t('clinic.fields.treatment'), lines: [visit.treatment] },
        { title: t('clinic.stay.title'), lines: listStayLines(visit) },
      ];
      return sections
        .map(({ title, lines }) => ({ title, lines: lines.flatMap((line) => line || []) }))
        .filter((section) => section.lines.length > 0);
    },

    getPrescriptionTitle: ({ name, qty, unit }) =>
      `${name} × ${format.quantity(qty)} ${unit}`.trim(),

    getNoteTitle: ({ kind, field }) =>
      joinDetails([t(`clinic.notes.kinds.${kind}`), field && t(`clinic.fields.${field}`)]),

    getEntryByline: ({ authorId, createdAt }) =>
      joinDetails([format.dateTime(createdAt), staff.get(authorId)?.name]),
  };
}
