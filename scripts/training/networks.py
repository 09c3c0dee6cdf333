"""The two convolutional networks. Both take RGB images with values from 0 to 255."""

from torch import Tensor, nn
from torch.nn import functional

from renderer.faces import FAMILIES

# Start the heatmaps near zero, since almost every cell is background.
INITIAL_LOGIT = -7.0


def create_conv(
    in_channels: int, out_channels: int, stride: int = 1, dilation: int = 1
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(in_channels, out_channels, 3, stride, dilation, dilation, bias=False),
        nn.BatchNorm2d(out_channels),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int, dilation: int = 1) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_conv(channels, channels), create_conv(channels, channels, dilation=dilation)
        )

    def forward(self, features: Tensor) -> Tensor:
        residual: Tensor = self.layers(features)
        return features + residual


class MergeBlock(nn.Module):
    """Adds coarse features to features at twice their resolution."""

    def __init__(self, coarse_channels: int, channels: int) -> None:
        super().__init__()
        self.projection = nn.Conv2d(coarse_channels, channels, 1, bias=False)
        self.conv = create_conv(channels, channels)

    def forward(self, coarse: Tensor, fine: Tensor) -> Tensor:
        merged: Tensor = self.conv(
            fine + functional.interpolate(self.projection(coarse), scale_factor=2)
        )
        return merged


class ArrowDetector(nn.Module):
    """Returns tip logits at stride 2, and at stride 4 the shaft logit and direction (x, y).

    The shaft output is used only in training, where it teaches which end of a shaft is the tip.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stride_4 = nn.Sequential(
            create_conv(3, 16, 2), create_conv(16, 32, 2), ResidualBlock(32)
        )
        self.stride_8 = nn.Sequential(create_conv(32, 64, 2), ResidualBlock(64))
        self.stride_16 = nn.Sequential(create_conv(64, 80, 2), ResidualBlock(80), ResidualBlock(80))
        self.merge_8 = MergeBlock(80, 64)
        self.merge_4 = MergeBlock(64, 32)
        self.head = nn.Sequential(create_conv(32, 32), nn.Conv2d(32, 7, 1))

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        fine = self.stride_4(images / 64 - 2)
        medium = self.stride_8(fine)
        output = self.head(self.merge_4(self.merge_8(self.stride_16(medium), medium), fine))
        return functional.pixel_shuffle(output[:, :4], 2) + INITIAL_LOGIT, output[:, 4:]


class FaceLocator(nn.Module):
    """Returns, at stride 8, a center logit for each face family and the center disk's shape.

    The shape is (a, b, c), where exp([[a + b, c], [c, a - b]]) maps the unit circle to the disk's
    outline in pixels.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stride_8 = nn.Sequential(
            create_conv(3, 16, 2),
            create_conv(16, 16, 2),
            create_conv(16, 32, 2),
            create_conv(32, 32),
        )
        self.stride_16 = nn.Sequential(create_conv(32, 48, 2), create_conv(48, 48))
        self.stride_32 = nn.Sequential(create_conv(48, 64, 2), ResidualBlock(64))
        self.merge_16 = MergeBlock(64, 48)
        self.merge_8 = MergeBlock(48, 32)
        self.head = nn.Conv2d(32, len(FAMILIES) + 3, 1)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        fine = self.stride_8(images / 64 - 2)
        medium = self.stride_16(fine)
        output = self.head(self.merge_8(self.merge_16(self.stride_32(medium), medium), fine))
        return output[:, : len(FAMILIES)] + INITIAL_LOGIT, output[:, len(FAMILIES) :]
