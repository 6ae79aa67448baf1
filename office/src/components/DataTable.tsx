import {
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  type TableCellProps,
} from '@mui/material';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { useNavigate } from 'react-router-dom';
import { ON_PHONE, colors } from '../theme/tokens';
import { Card } from './Panel';

const PHONE_PLACES = {
  stacked: { gridColumn: 1 },
  beside: { gridColumn: 2, pl: 1.5, textAlign: 'right' },
  named: {
    gridColumn: 1,
    '&::before': { content: 'attr(data-heading) ": "', color: colors.muted },
  },
};

const STACKED_TABLE = {
  thead: { display: 'none' },
  tr: {
    display: 'grid',
    gridTemplateColumns: 'minmax(0, 1fr) auto',
    gridAutoFlow: 'dense',
    alignItems: 'start',
    rowGap: 0.75,
    px: 2,
    py: 1.5,
  },
  'tr + tr': { borderTop: `1px solid ${colors.divider}` },
  'td:empty': { display: 'none' },
};

export interface Column<Item> {
  heading: string;
  cell(item: Item): ReactNode;
  align?: 'right';
  width?: number;
  /** Left out on a narrow screen, unless it has a place on the phone. */
  minor?: boolean;
  /** There a row's cells stack, and one may stand beside the rest or after its heading. */
  onPhone?: keyof typeof PHONE_PLACES;
}

interface DataTableProps<Item> {
  label: string;
  items: Item[];
  columns: NoInfer<Column<Item>>[];
  /** Where a click anywhere on the row leads. Keyboards need the same link in a cell. */
  linkOf?(item: NoInfer<Item>): string;
}

function cellProps({
  align,
  width,
  minor,
  onPhone,
}: Column<never>): TableCellProps {
  return {
    align,
    sx: {
      width,
      display: minor ? { xs: 'none', md: 'table-cell' } : undefined,
      [ON_PHONE]: {
        display: minor && !onPhone ? 'none' : 'block',
        width: 'auto',
        p: 0,
        border: 0,
        overflowWrap: 'anywhere',
        ...PHONE_PLACES[onPhone ?? 'stacked'],
      },
    },
  };
}

export function DataTable<Item extends { id: string | number }>({
  label,
  items,
  columns,
  linkOf,
}: DataTableProps<Item>): ReactElement {
  const navigate = useNavigate();
  function follow({ target }: MouseEvent, link: string): void {
    const onControl = target instanceof Element && target.closest('a, button');
    if (!onControl && !window.getSelection()?.toString()) void navigate(link);
  }
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <Table aria-label={label} sx={{ [ON_PHONE]: STACKED_TABLE }}>
        <TableHead>
          <TableRow>
            {columns.map((column) => (
              <TableCell key={column.heading} {...cellProps(column)}>
                {column.heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody
          sx={{
            'tr:last-child td': { border: 0 },
            'tr:hover': linkOf
              ? { cursor: 'pointer', bgcolor: colors.hover }
              : {},
          }}
        >
          {items.map((item) => (
            <TableRow
              key={item.id}
              onClick={(click) => linkOf && follow(click, linkOf(item))}
            >
              {columns.map((column) => (
                <TableCell
                  key={column.heading}
                  data-heading={column.heading}
                  {...cellProps(column)}
                >
                  {column.cell(item)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Card>
  );
}
