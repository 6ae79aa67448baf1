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
import { colors } from '../theme/tokens';
import { Card } from './Panel';

export interface Column<Item> {
  heading: string;
  cell(item: Item): ReactNode;
  align?: 'right';
  width?: number;
  /** Left out on a narrow screen. */
  minor?: boolean;
}

interface DataTableProps<Item> {
  label: string;
  items: Item[];
  columns: NoInfer<Column<Item>>[];
  /** Where a click anywhere on the row leads. Keyboards need the same link in a cell. */
  linkOf?(item: NoInfer<Item>): string;
}

function cellProps({ align, width, minor }: Column<never>): TableCellProps {
  return {
    align,
    sx: {
      width,
      display: minor ? { xs: 'none', md: 'table-cell' } : undefined,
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
      <Table aria-label={label}>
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
                <TableCell key={column.heading} {...cellProps(column)}>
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
