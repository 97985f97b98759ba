import dayjs from 'dayjs';
import { html } from 'hono/html';
import type { Config } from '../../config.ts';
import { renderDocument, type Html, type RequestContext } from '../../http/renderDocument.ts';
import type { PublicTask } from './findPublicTask.ts';
import { renderIcon, type IconName } from './icons.ts';
import { renderAppButtons, renderSiteLayout } from './siteLayout.ts';

const MAX_PREVIEW_LENGTH = 200;

const TYPE_LABELS: Record<PublicTask['type'], string> = {
  instrument_run: 'Instrument run',
  methods_review: 'Methods review',
  statistical_analysis: 'Statistical analysis',
  coauthor: 'Co-author',
  other: 'Other',
};

const TYPE_ICONS: Record<PublicTask['type'], IconName> = {
  instrument_run: 'biotech',
  methods_review: 'fact_check',
  statistical_analysis: 'monitoring',
  coauthor: 'history_edu',
  other: 'category',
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

/** Returns the first letter or digit of the first and last words of `name`. */
function formatInitials(name: string): string {
  const [first = '', ...others] = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [];
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function renderAvatar({ id, ownerName, ownerPhotoId }: PublicTask): Html {
  return ownerPhotoId
    ? html`<img src="/web/tasks/${id}/photo" alt="" class="avatar" />`
    : html`<span class="avatar" aria-hidden="true">${formatInitials(ownerName)}</span>`;
}

function renderTask(task: PublicTask): Html {
  const offers = ALTERNATIVES_FORMAT.format(task.openTo.map((offer) => OFFER_LABELS[offer]));
  return html`<article>
    <ul class="chips">
      <li class="${task.type}">${renderIcon(TYPE_ICONS[task.type])}${TYPE_LABELS[task.type]}</li>
      <li>${STATUS_LABELS[task.status]}</li>
    </ul>
    <h1 dir="auto">${task.title}</h1>
    <p class="owner">
      ${renderAvatar(task)}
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
