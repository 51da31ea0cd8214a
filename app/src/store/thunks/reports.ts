import { addMonths, type Month, type Steps } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import type { NamedMember } from '../../reports/content/members';
import { reviewReportSteps } from '../../reports/content/review';
import { yearReportSteps } from '../../reports/content/year';
import type { Report, ReportSubject } from '../../reports/types';
import { rankingSteps } from '../../series/group/ranking';
import { wordGroupCaveats } from '../../series/group/wording';
import { timelineOf, type Timeline } from '../../series/year/timeline';
import { wordCaveats } from '../../series/year/wording';
import {
  leadingYearOf,
  yearHolding,
  yearIn,
  type Year,
} from '../../series/year/year';
import type { ShareOutcome } from '../../services/types';
import { formatMonth } from '../../utils/formatDate';
import { Refusal } from '../../utils/refusal';
import {
  partOfJob,
  runInSlices,
  type SliceOptions,
} from '../../utils/runInSlices';
import {
  selectFormula,
  selectGroup,
  selectGroupTree,
  selectMemberNamer,
  selectWeightedDocs,
} from '../selectors/groups';
import {
  selectHeadline,
  selectPinnedGroup,
  selectYearStart,
} from '../selectors/planning';
import { selectReview } from '../selectors/review';
import { selectDoc } from '../selectors/series';
import type { AppThunk, RootState } from '../types';
import { figuresSteps } from './figures';
import { shareBytes } from './shareOut';
import { currentMonth } from './time';

/** A year of a series or a group, by default the one that leads; or a month's review. */
export type ReportRequest =
  { id: string; year?: Month } | { month: Month; groupId?: string };

/** Its `members` are a group's own, ranked by their size in that year. */
const subjectSteps = (
  state: RootState,
  id: string,
): AppThunk<
  Steps<{
    subject: ReportSubject;
    membersSteps?: (year: Year) => Steps<NamedMember[]>;
  }>
> =>
  function* (dispatch) {
    const thisMonth = dispatch(currentMonth());
    const group = selectGroup(state, id);
    const doc = selectDoc(state, id);
    if (doc) {
      const forecast = (yield* dispatch(figuresSteps(state, [doc]))).forecastOf(
        doc,
      );
      return {
        subject: {
          ...doc.series,
          members: [{ doc, factor: 1 }],
          timeline: timelineOf(doc, forecast),
          caveatsOf: year =>
            wordCaveats(year, thisMonth, forecast?.status === 'ready'),
        },
      };
    }
    if (!group) {
      throw new Refusal('That is no longer here, so there is no report.');
    }

    const weighted = selectWeightedDocs(state, id);
    const figures = yield* dispatch(
      figuresSteps(
        state,
        weighted.map(one => one.doc),
      ),
    );
    const { total, timeline } = yield* figures.groupSteps(group);
    const members = selectGroupTree(state).membersOf(id);
    return {
      subject: {
        ...group,
        members: weighted,
        parts: total.parts,
        timeline,
        caveatsOf: year => wordGroupCaveats(total, year, thisMonth),
      },
      *membersSteps({ months }) {
        const inner = new Map<string, Timeline>();
        for (const one of compact(
          members.map(({ memberId }) => selectGroup(state, memberId)),
        )) {
          inner.set(one.id, (yield* figures.groupSteps(one)).timeline);
        }
        return (yield* rankingSteps({
          members,
          total,
          timeline,
          inner,
          months,
        })).flatMap(member => {
          const named = selectMemberNamer(state)(member.memberId);
          return named ? { ...member, name: named.name, unit: named.unit } : [];
        });
      },
    };
  };

const reportSteps = (request: ReportRequest): AppThunk<Steps<Report>> =>
  function* (dispatch, getState) {
    const state = getState();
    const yearStart = selectYearStart(state);
    if ('month' in request) {
      const { month, groupId } = request;
      const group = selectGroup(state, groupId);
      const id = (
        group ??
        selectPinnedGroup(state) ??
        selectHeadline(state)?.series
      )?.id;
      const found = id ? yield* dispatch(subjectSteps(state, id)) : undefined;
      return yield* reviewReportSteps(found?.subject, {
        ...selectReview(state, month, groupId),
        month,
        yearStart,
        within: group?.name,
      });
    }

    const { subject, membersSteps } = yield* dispatch(
      subjectSteps(state, request.id),
    );
    const { timeline } = subject;
    const year = yearIn(
      timeline,
      request.year ??
        leadingYearOf(
          timeline,
          yearHolding(dispatch(currentMonth()), yearStart),
        ),
    );
    const last = addMonths(timeline.nextMonth, -1);
    const subtitle = compact([
      membersSteps && selectFormula(state, request.id),
      last >= timeline.firstMonth && `Actuals to ${formatMonth(last)}`,
    ]).join(' · ');
    return yield* yearReportSteps(subject, year, {
      subtitle,
      members: membersSteps && (yield* membersSteps(year)),
    });
  };

/** Sends a PDF through the share sheet. */
export const shareReport =
  (
    request: ReportRequest,
    options?: SliceOptions,
  ): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, _getState, { services: { lettering, clock } }) => {
    const report = await runInSlices(
      dispatch(reportSteps(request)),
      partOfJob(options, 0, 0.3),
    );
    const { writePdf } = await import('../../reports/pdf/write');
    const bytes = await writePdf(
      report,
      { lettering, now: clock.now() },
      partOfJob(options, 0.3, 1),
    );
    return dispatch(shareBytes(report.title, 'pdf', bytes, options));
  };
