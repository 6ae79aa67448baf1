import * as api from '@arengo/contract/candidacies';
import { fillPath } from '@arengo/contract/core';
import { answer, byId, onePage, type Answer } from './answer';
import { fixedId, member } from './content';

function newDraft(id: string): api.Candidacy {
  const { first_name, last_name, city } = member;
  return {
    id,
    user_id: member.id,
    election_type: null,
    constituency: '',
    motivation: '',
    bio: '',
    status: 'draft',
    reviewer_note: null,
    submitted_at: null,
    updated_at: new Date().toISOString(),
    applicant: { first_name, last_name, city, is_member: true },
    version: 0,
    attachments: [],
    timeline: [],
  };
}

function moveTo(
  status: api.CandidacyStatus,
  candidacy: api.Candidacy,
): api.Candidacy {
  const at = new Date().toISOString();
  candidacy.timeline.push({ status, note: null, reviewer_name: null, at });
  if (status === 'submitted') candidacy.submitted_at = at;
  return Object.assign(candidacy, { status, updated_at: at });
}

/** Applications last until the app is closed. */
export function candidacyAnswers(): Answer[] {
  const candidacies: api.Candidacy[] = [];
  let lastNumber = 2000;
  const change = (id: string, fields = {}): api.Candidacy =>
    Object.assign(byId(candidacies, id), fields);

  return [
    answer(api.listMyCandidacies, () => onePage(candidacies)),
    answer(api.getCandidacy, ({ params }) => byId(candidacies, params.id)),
    answer(api.createCandidacy, ({ body }) => {
      const draft = { ...newDraft(fixedId(++lastNumber)), ...body };
      candidacies.unshift(draft);
      return draft;
    }),
    answer(api.updateCandidacy, ({ params, body }) => change(params.id, body)),
    answer(api.submitCandidacy, ({ params, body }) =>
      moveTo('submitted', change(params.id, body)),
    ),
    answer(api.withdrawCandidacy, ({ params }) =>
      moveTo('withdrawn', byId(candidacies, params.id)),
    ),
    answer(
      { ...api.addAttachment, body: api.ATTACHMENT_RULES.fields },
      ({ params, body }) => {
        const id = fixedId(++lastNumber);
        const attachment: api.Attachment = {
          id,
          candidacy_id: params.id,
          kind: body.kind,
          file_path: fillPath(api.getAttachmentFile.path, {
            ...params,
            attachment_id: id,
          }),
          mime: 'application/pdf',
          size_bytes: 348_000,
          created_at: new Date().toISOString(),
        };
        byId(candidacies, params.id).attachments.push(attachment);
        return attachment;
      },
    ),
    answer(api.removeAttachment, ({ params }) => {
      const candidacy = byId(candidacies, params.id);
      candidacy.attachments = candidacy.attachments.filter(
        ({ id }) => id !== params.attachment_id,
      );
    }),
  ];
}
