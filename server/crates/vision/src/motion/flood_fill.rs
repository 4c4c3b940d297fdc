/// Offsets in columns and rows.
pub type Neighborhood = [(isize, isize)];

pub const SIDE_NEIGHBORS: &Neighborhood = &[(0, -1), (-1, 0), (1, 0), (0, 1)];
pub const ALL_NEIGHBORS: &Neighborhood = &[
    (-1, -1),
    (0, -1),
    (1, -1),
    (-1, 0),
    (1, 0),
    (-1, 1),
    (0, 1),
    (1, 1),
];

/// Clears the set cells of `grid` that are connected to `first_index`, and returns their indexes.
/// `grid` has rows of `width` cells.
pub fn take_connected_cells(
    grid: &mut [bool],
    width: usize,
    first_index: usize,
    neighborhood: &Neighborhood,
) -> Vec<usize> {
    let height = grid.len() / width;
    grid[first_index] = false;
    let mut indexes = Vec::new();
    let mut pending_indexes = vec![first_index];
    while let Some(index) = pending_indexes.pop() {
        indexes.push(index);
        for &(column_offset, row_offset) in neighborhood {
            let column = (index % width).wrapping_add_signed(column_offset);
            let row = (index / width).wrapping_add_signed(row_offset);
            if column < width && row < height && std::mem::take(&mut grid[row * width + column]) {
                pending_indexes.push(row * width + column);
            }
        }
    }
    indexes
}
