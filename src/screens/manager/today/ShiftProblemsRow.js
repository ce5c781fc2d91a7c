import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedListCard } from '../../../components/PagedListCard';
import { Sheet } from '../../../components/ui';
import { joinDetails } from '../../../utils/format';
import { ActionRow } from './ActionRow';

/** One row for shifts that share a problem. With several, it opens a sheet that lists them. */
export function ShiftProblemsRow({ icon, title, summary, problems, describeProblem }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openShift = ({ shiftId }) => navigation.navigate('Shift', { shiftId });

  if (problems.length === 1) {
    const [problem] = problems;
    return (
      <ActionRow
        icon={icon}
        title={title}
        subtitle={joinDetails(problem.driver.name, problem.vehicle.rego)}
        driver={problem.driver}
        onOpen={() => openShift(problem)}
      />
    );
  }

  return (
    <>
      <ActionRow icon={icon} title={title} subtitle={summary} onOpen={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <PagedListCard
          items={problems}
          renderRow={(problem) => (
            <ActionRow
              key={problem.shiftId}
              icon={icon}
              title={problem.driver.name}
              subtitle={joinDetails(problem.vehicle.rego, describeProblem(problem))}
              driver={problem.driver}
              onOpen={() => openShift(problem)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
