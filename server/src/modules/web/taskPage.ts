import dayjs from 'dayjs';
import { html } from 'hono/html';
import type { Config } from '../../config.ts';
import { renderDocument, type Html, type RequestContext } from '../../http/renderDocument.ts';
import type { PublicTask } from './findPublicTask.ts';
import { renderIcon } from './icons.ts';
import { renderAppButtons, renderSiteLayout } from './siteLayout.ts';

const MAX_PREVIEW_LENGTH = 200;

const TYPE_LABELS: Record<PublicTask['type'], string> = {
  instrument_run: 'Instrument run',
  methods_review: 'Methods review',
  statistical_analysis: 'Statistical analysis',
  coauthor: 'Co-author',
  other: 'Other',
};

const STATUS_LABELS: Record<PublicTask['status'], string> = {
  open: 'Open',
  in_progress: 'In progress',
  completed: 'Completed',
  closed: 'Closed',
};

const OFFER_LABELS: Record<PublicTask['openTo'][number], string> = {
  coauthorship: 'co-authorship',
  acknowledgement: 'acknowledgement',
  instrument_time: 'instrument time',
  skill_exchange: 'skill exchange',
  paid_work: 'paid work',
};

const ALTERNATIVES_FORMAT = new Intl.ListFormat('en-GB', { type: 'disjunction' });

function formatDates({ startDate, dueDate }: PublicTask): string {
  const due = dayjs(dueDate).format('D MMM YYYY');
  const startFormat = dayjs(startDate).isSame(dueDate, 'year') ? 'D MMM' : 'D MMM YYYY';
  return startDate === dueDate ? due : `${dayjs(startDate).format(startFormat)} – ${due}`;
}

function formatPreview(objective: string): string {
  const characters = [...objective.replace(/\s+/g, ' ')];
  const ending = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + ending;
}

function renderTask(task: PublicTask): Html {
  const offers = ALTERNATIVES_FORMAT.format(task.openTo.map((offer) => OFFER_LABELS[offer]));
  return html`<article>
    <ul class="chips">
      <li class="${task.type}">${TYPE_LABELS[task.type]}</li>
      <li>${STATUS_LABELS[task.status]}</li>
    </ul>
    <h1 dir="auto">${task.title}</h1>
    <p class="owner">
      ${task.ownerPhotoId ? html`<img src="/web/tasks/${task.id}/photo" alt="" />` : renderIcon('person')}
      <span><b>${task.ownerName}</b><small>${task.ownerAffiliation}</small></span>
    </p>
    <p class="fact">${renderIcon('event')}${formatDates(task)}</p>
    ${offers && html`<p class="fact">${renderIcon('handshake')}Open to ${offers}</p>`}
    <p class="objective" dir="auto">${task.objective}</p>
    <ul class="chips" aria-label="Expertise">
      ${task.tagLabels.map((label) => html`<li dir="auto">${label}</li>`)}
    </ul>
  </article>`;
}

function renderInvitation(config: Config, { id, status }: PublicTask): Html {
  const isOpen = status === 'open';
  return html`<aside>
    <h2>${isOpen ? 'Can you help?' : 'This task is no longer open'}</h2>
    <p>
      ${
        isOpen
          ? 'Etal is free during its pilot, and takes no cut.'
          : 'Etal tells you when a new task matches your expertise.'
      }
    </p>
    ${renderAppButtons(config, 'Open in Etal', `tasks/${id}`)}
    <p class="note">New to Etal? Get the app on your phone, then open this link there.</p>
  </aside>`;
}

export function renderTaskPage(c: RequestContext, task: PublicTask): Response | Promise<Response> {
  const invitation = renderInvitation(c.var.context.config, task);
  return renderDocument(c, {
    title: task.title,
    description: formatPreview(task.objective),
    styleSheet: 'site.css',
    body: renderSiteLayout(
      html`<main class="columns task">${renderTask(task)}${invitation}</main>`,
    ),
  });
}
